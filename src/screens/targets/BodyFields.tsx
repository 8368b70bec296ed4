import { ACTIVITY_LEVELS, GOALS, SEXES, type ActivityLevel } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  FormField,
  IconButton,
  ListGroup,
  ListRow,
  Section,
  SegmentedControl,
  type IconName,
} from '@/components/base';
import { HEIGHT_UNITS, WEIGHT_UNITS } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { useDayStore } from '@/store/dayStore';
import { useSettingsStore } from '@/store/settingsStore';
import { layout } from '@/theme';
import type { BodyForm } from './useBodyForm';

const PICKER_START_YEAR = '1990';

const ACTIVITY_ICONS: Record<ActivityLevel, IconName> = {
  low: 'laptop-outline',
  light: 'walk-outline',
  moderate: 'bicycle-outline',
  high: 'barbell-outline',
};

function BirthYearField({ form }: { form: BodyForm }): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime();
  const today = useDayStore((state) => state.today);
  const [pickerYear, setPickerYear] = useState<string | null>(null);

  function openPicker(): void {
    const typedYear = form.getValues('birthYear');
    setPickerYear(/^(19|20)\d\d$/.test(typedYear) ? typedYear : PICKER_START_YEAR);
  }

  return (
    <>
      <FormField
        control={form.control}
        name="birthYear"
        label={t('onboarding.birthYear')}
        inputMode="numeric"
        maxLength={4}
        accessory={
          <IconButton
            icon="calendar-outline"
            label={t('onboarding.chooseBirthYear')}
            onPress={openPicker}
          />
        }
      />
      {pickerYear && (
        <DatePicker
          value={`${pickerYear}-01-01`}
          maximumDate={today}
          isYearFirst
          onSelect={(date) =>
            form.setValue('birthYear', date.slice(0, 4), { shouldValidate: true })
          }
          onClose={() => setPickerYear(null)}
        />
      )}
    </>
  );
}

export function BodyFields({ form }: { form: BodyForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const units = useSettingsStore((settings) => settings.units);
  const { field: sex, fieldState: sexState } = useController({ control, name: 'sex' });
  const { field: activity } = useController({ control, name: 'activity' });
  const { field: goal } = useController({ control, name: 'goal' });
  useAnnouncement(sexState.error?.message);

  return (
    <>
      <Section title={t('onboarding.sex')}>
        <SegmentedControl
          label={t('onboarding.sex')}
          values={SEXES}
          selectedValue={sex.value}
          getLabel={(value) => t(`onboarding.sexes.${value}`)}
          onSelect={sex.onChange}
        />
        {sexState.error && (
          <AppText role="alert" variant="secondary" color="danger">
            {sexState.error.message}
          </AppText>
        )}
      </Section>
      <BirthYearField form={form} />
      <View style={layout.columns}>
        <FormField
          control={control}
          name="height"
          label={t('onboarding.height')}
          suffix={HEIGHT_UNITS[units].symbol}
          inputMode="decimal"
          style={layout.grow}
        />
        <FormField
          control={control}
          name="weight"
          label={t('onboarding.weight')}
          suffix={WEIGHT_UNITS[units].symbol}
          inputMode="decimal"
          style={layout.grow}
        />
      </View>
      <Section title={t('onboarding.goal')}>
        <SegmentedControl
          label={t('onboarding.goal')}
          values={GOALS}
          selectedValue={goal.value}
          getLabel={(value) => t(`onboarding.goals.${value}`)}
          onSelect={goal.onChange}
        />
      </Section>
      <Section title={t('onboarding.activity')}>
        <ListGroup>
          {ACTIVITY_LEVELS.map((level) => (
            <ListRow
              key={level}
              icon={ACTIVITY_ICONS[level]}
              label={t(`onboarding.activities.${level}.title`)}
              description={t(`onboarding.activities.${level}.description`)}
              isSelected={level === activity.value}
              onPress={() => activity.onChange(level)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
