import { hasValidCheckDigit, normalizeBarcode } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel, TextField } from '@/components/base';

interface BarcodeEntryPanelProps {
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntryPanel({ onSubmit, onClose }: BarcodeEntryPanelProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // An unfinished code passes through 8 and 12 digits, so problems are shown only on submit.
  const [problem, setProblem] = useState<'format' | 'checkDigit' | null>(null);

  function submit(): void {
    const barcode = normalizeBarcode(text);
    if (!barcode) return setProblem('format');
    if (!hasValidCheckDigit(barcode) && problem !== 'checkDigit') return setProblem('checkDigit');
    onSubmit(barcode);
    onClose();
  }

  return (
    <Panel title={t('barcode.typeTitle')} onClose={onClose}>
      <TextField
        label={t('barcode.codeLabel')}
        icon="barcode-outline"
        autoFocus
        inputMode="numeric"
        returnKeyType="search"
        submitBehavior="submit"
        value={text}
        hint={t('barcode.codeHint')}
        error={problem === 'format' ? t('barcode.invalidFormat') : undefined}
        warning={problem === 'checkDigit' ? t('barcode.wrongCheckDigit') : undefined}
        onChangeText={(nextText) => {
          setText(nextText);
          setProblem(null);
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={t(problem === 'checkDigit' ? 'barcode.findAnyway' : 'barcode.find')}
        onPress={submit}
      />
    </Panel>
  );
}
