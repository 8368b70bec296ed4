import { BOUNDS } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Notice, Panel, TextField } from '@/components/base';
import type { WeightEntry } from '@/domain/records';
import { convertFromMetric, convertRangeFromMetric, convertToMetric } from '@/domain/units';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { playHaptic } from '@/services/device/haptics';
import { useDayStore } from '@/store/dayStore';
import { layout } from '@/theme';

interface WeightPanelProps {
  /** The weight to edit; omit it to add one. */
  weight?: WeightEntry;
  onClose: () => void;
}

export function WeightPanel({ weight, onClose }: WeightPanelProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime();
  const { formatInput, formatRelativeDate } = useFormatter();
  const today = useDayStore((state) => state.today);
  const unit = useWeightUnit();
  const formatWeight = (kg: number): string => formatInput(convertFromMetric(kg, unit));
  const [date, setDate] = useState(weight?.date ?? today);
  const [text, setText] = useState(weight ? formatWeight(weight.kg) : '');
  const [error, setError] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const schema = useFieldSchemas().number(convertRangeFromMetric(BOUNDS.weightKg, unit));
  const laterWeights = useLocalQuery(['weights', date], ({ weights }) => weights.getWeights(date), {
    isSnapshot: true,
  });
  const replacedWeight = laterWeights?.find(
    (other) => other.date === date && other.id !== weight?.id,
  );

  const saveWeight = useLocalMutation(
    ({ weights }, kg: number) => weights.saveWeight({ date, kg }, weight?.date),
    () => {
      playHaptic('success');
      onClose();
    },
  );

  function submit(): void {
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success) saveWeight.mutate(convertToMetric(result.data, unit, weight?.kg));
  }

  return (
    <Panel
      title={t(weight ? 'progress.editWeight' : 'progress.newWeight')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={saveWeight.isPending} onPress={submit} />}
    >
      <TextField
        label={t('progress.weight')}
        suffix={unit.symbol}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={text}
        error={error ?? (saveWeight.isError ? t('common.errors.saveFailed') : undefined)}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <View style={layout.wrap}>
        <Chip
          icon="calendar-outline"
          label={formatRelativeDate(date, today)}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {replacedWeight && (
        <Notice
          message={t('progress.replacesWeight', {
            weight: `${formatWeight(replacedWeight.kg)} ${unit.symbol}`,
          })}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          value={date}
          maximumDate={today}
          onSelect={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}
