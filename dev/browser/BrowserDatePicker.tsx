import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel } from '@/components/base';
import type { DatePickerProps } from '@/services/appServices';
import { FONTS, RADII, useTheme } from '@/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { value, maximumDate, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);

  function confirmDate(): void {
    onClose();
    onSelect(date);
  }

  return (
    <Panel title={t('common.chooseDate')} onClose={onClose}>
      <input
        type="date"
        aria-label={t('common.date')}
        value={date}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: 14,
          font: `16px ${FONTS.medium}`,
          color: colors.text,
          background: colors.card,
          border: `1.5px solid ${colors.border}`,
          borderRadius: RADII.control,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button label={t('common.done')} isDisabled={date === ''} onPress={confirmDate} />
    </Panel>
  );
}
