import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toLocalDate, toStartOfDay } from '@/domain/localDate';
import { useLanguage } from '@/hooks/useFormatter';
import { LANGUAGE_LOCALES } from '@/i18n/languages';
import type { DatePickerProps } from '@/services/appServices';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { Panel } from './Panel';

const MONDAY = 1;

/** Android shows its own dialog; on iOS the picker is a view, which needs a panel around it. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { value, maximumDate, isYearFirst, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [pendingDate, setPendingDate] = useState(() => toStartOfDay(value));
  const range = { maximumDate: maximumDate ? toStartOfDay(maximumDate) : undefined };

  function confirmDate(date: Date): void {
    onClose();
    onSelect(toLocalDate(date));
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        value={pendingDate}
        firstDayOfWeek={MONDAY}
        startOnYearSelection={isYearFirst}
        onValueChange={(_, date) => confirmDate(date)}
        onDismiss={onClose}
      />
    );
  }

  return (
    <Panel title={t('common.chooseDate')} onClose={onClose}>
      <DateTimePicker
        {...range}
        value={pendingDate}
        display={isYearFirst ? 'spinner' : 'inline'}
        locale={LANGUAGE_LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_, date) => setPendingDate(date)}
      />
      <Button label={t('common.done')} onPress={() => confirmDate(pendingDate)} />
    </Panel>
  );
}
