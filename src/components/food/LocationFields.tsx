import { SLOTS } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, listDates } from '@/domain/localDate';
import type { DiaryLocation } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';
import { useDayStore } from '@/store/dayStore';
import { layout } from '@/theme';
import { Chip, Section, SegmentedControl } from '../base';

interface LocationFieldsProps {
  location: DiaryLocation;
  onChange: (location: DiaryLocation) => void;
}

/** Chooses the slot and the day of an entry. */
export function LocationFields({ location, onChange }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime();
  const { formatRelativeDate } = useFormatter();
  const today = useDayStore((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nearbyDates = listDates(addDays(today, -1), 3);
  const isNearby = nearbyDates.includes(location.date);

  return (
    <>
      <Section title={t('common.meal')}>
        <SegmentedControl
          label={t('common.meal')}
          values={SLOTS}
          selectedValue={location.slot}
          getLabel={(slot) => t(`common.slots.${slot}`)}
          onSelect={(slot) => onChange({ ...location, slot })}
        />
      </Section>
      <Section title={t('common.day')}>
        <View role="radiogroup" aria-label={t('common.day')} style={layout.wrap}>
          {nearbyDates.map((date) => (
            <Chip
              key={date}
              label={formatRelativeDate(date, today)}
              isSelected={date === location.date}
              onPress={() => onChange({ ...location, date })}
            />
          ))}
          <Chip
            icon="calendar-outline"
            label={isNearby ? t('common.date') : formatRelativeDate(location.date, today)}
            isSelected={!isNearby}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </Section>
      {isPickerOpen && (
        <DatePicker
          value={location.date}
          onSelect={(date) => onChange({ ...location, date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
