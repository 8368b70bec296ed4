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
  // An unfinished code passes through 8 and 12 digits, so errors are shown only on submit.
  const [errorCode, setErrorCode] = useState<'format' | 'checkDigit' | null>(null);

  function submit(): void {
    const barcode = normalizeBarcode(text);
    if (!barcode) return setErrorCode('format');
    if (!hasValidCheckDigit(barcode) && errorCode !== 'checkDigit')
      return setErrorCode('checkDigit');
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
        error={errorCode === 'format' ? t('barcode.invalidFormat') : undefined}
        warning={errorCode === 'checkDigit' ? t('barcode.wrongCheckDigit') : undefined}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorCode(null);
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={t(errorCode === 'checkDigit' ? 'barcode.findAnyway' : 'barcode.find')}
        onPress={submit}
      />
    </Panel>
  );
}
