import { getUsualAmount } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormField, Panel } from '@/components/base';
import { AmountEditor } from '@/components/food/AmountEditor';
import { MacroFields } from '@/components/food/MacroFields';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';
import { getRowAmount, type ReviewRow } from './reviewRow';
import { useRowForm, type RowValues } from './useRowForm';

interface RowPanelProps {
  row: ReviewRow;
  onChange: (row: ReviewRow) => void;
  onClose: () => void;
}

/** Edits the amount, the name and the values of a row. */
export function RowPanel({ row, onChange, onClose }: RowPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatGrams } = useFormatter();
  const portions = row.food?.portions ?? [];
  const initialAmount = getRowAmount(row) ?? getUsualAmount({ portions });
  const input = useAmountInput(initialAmount);
  const { grams } = input.amount ?? initialAmount;
  const { control, handleSubmit, formState } = useRowForm(row, grams);
  const hasTypedValues = Object.keys(formState.dirtyFields).length > 0;

  function applyChanges(values: RowValues): void {
    if (input.amount) {
      const confidence = hasTypedValues ? null : row.confidence;
      onChange({ ...row, ...values, ...input.amount, isAmountSpecified: true, confidence });
    }
    onClose();
  }

  // A tap beside the panel is easily accidental, so closing keeps valid changes.
  function closePanel(): void {
    if (hasTypedValues || grams !== initialAmount.grams) void handleSubmit(applyChanges, onClose)();
    else onClose();
  }

  return (
    <Panel
      title={formatName(row)}
      onClose={closePanel}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!input.amount}
          onPress={() => void handleSubmit(applyChanges)()}
        />
      }
    >
      <AmountEditor input={input} portions={portions} />
      <View style={layout.stack}>
        <FormField control={control} name="name" label={t('common.name')} />
        <FormField
          control={control}
          name="kcal"
          label={t('estimates.review.kcalFor', { grams: formatGrams(grams) })}
          suffix="kcal"
          inputMode="decimal"
          selectTextOnFocus
        />
        <MacroFields control={control} placeholder="0" />
      </View>
    </Panel>
  );
}
