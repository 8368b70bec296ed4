import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toLocalDate, toStartOfDay } from '@/domain/localDate';
import { useLanguage } from '@/hooks/useFormatter';
import { useStableCallback } from '@/hooks/useStableCallback';
import { LANGUAGE_LOCALES } from '@/i18n/languages';
import type { DatePickerProps } from '@/services/appServices';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { Panel } from './Panel';

const MONDAY = 1;

/** The declarative picker reopens its dialog on every render, which discards the chosen day. */
function AndroidDatePicker(props: DatePickerProps): null {
  const { value, maximumDate, isYearFirst, onSelect, onClose } = props;
  const closePicker = useStableCallback(onClose);
  const confirmDate = useStableCallback((date: Date) => {
    onClose();
    onSelect(toLocalDate(date));
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: toStartOfDay(value),
      maximumDate: maximumDate ? toStartOfDay(maximumDate) : undefined,
      firstDayOfWeek: MONDAY,
      startOnYearSelection: isYearFirst,
      onValueChange: (_, date) => confirmDate(date),
      onDismiss: closePicker,
      onError: closePicker,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { value, maximumDate, isYearFirst, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [pendingDate, setPendingDate] = useState(() => toStartOfDay(value));

  function confirmDate(): void {
    onClose();
    onSelect(toLocalDate(pendingDate));
  }

  return (
    <Panel title={t('common.chooseDate')} onClose={onClose}>
      <DateTimePicker
        maximumDate={maximumDate ? toStartOfDay(maximumDate) : undefined}
        value={pendingDate}
        display={isYearFirst ? 'spinner' : 'inline'}
        locale={LANGUAGE_LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_, date) => setPendingDate(date)}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </Panel>
  );
}

/** Android shows its own dialog; on iOS the picker is a view, which needs a panel around it. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
