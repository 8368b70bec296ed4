import type { Amount } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel } from '@/components/base';
import { AmountEditor } from '@/components/food/AmountEditor';
import { changeItemAmount } from '@/domain/foodItem';
import type { FoodItem } from '@/domain/records';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useItemPortions } from '@/hooks/useFoods';
import { useFormatter } from '@/hooks/useFormatter';

interface IngredientPanelProps {
  item: FoodItem;
  amount: Amount;
  onChange: (item: FoodItem) => void;
  onClose: () => void;
}

export function IngredientPanel({
  item,
  amount,
  onChange,
  onClose,
}: IngredientPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatKcal } = useFormatter();
  const portions = useItemPortions(item);
  const input = useAmountInput(amount);
  const changedItem = input.amount && changeItemAmount(item, input.amount);

  return (
    <Panel
      title={formatName(item)}
      onClose={onClose}
      footer={
        <Button
          label={
            changedItem ? `${t('common.done')} · ${formatKcal(changedItem.kcal)}` : t('common.done')
          }
          isDisabled={!changedItem}
          onPress={() => changedItem && onChange(changedItem)}
        />
      }
    >
      <AmountEditor input={input} portions={portions} />
    </Panel>
  );
}
