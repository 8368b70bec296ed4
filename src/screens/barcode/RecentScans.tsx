import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/base';
import { FoodAmountRow, type FoodAmountHandler } from '@/components/food/FoodAmountRow';
import { getSuggestedAmount, type FoodHistory } from '@/domain/foodHistory';
import { createFoodItem } from '@/domain/foodItem';
import { useFoods } from '@/hooks/useFoods';
import type { MethodTabProps } from '../addFood/methodTabProps';

const RECENT_SCAN_LIMIT = 8;

interface RecentScansProps extends Pick<MethodTabProps, 'addedFoodIds' | 'onQuickAdd'> {
  history: FoodHistory;
  onSelect: FoodAmountHandler;
}

export function RecentScans(props: RecentScansProps): ReactElement | null {
  const { history, addedFoodIds, onSelect, onQuickAdd } = props;
  const { t } = useTranslation();
  const foods = useFoods(history.scannedFoodIds.slice(0, RECENT_SCAN_LIMIT));
  if (!foods?.length) return null;

  return (
    <Section title={t('barcode.recent')}>
      <View>
        {foods.map((food) => (
          <FoodAmountRow
            key={food.id}
            food={food}
            amount={getSuggestedAmount(food, history)}
            isAdded={addedFoodIds.has(food.id)}
            onSelect={onSelect}
            onQuickAdd={(_, amount) =>
              onQuickAdd([{ ...createFoodItem(food, amount), inputMethod: 'barcode' }])
            }
          />
        ))}
      </View>
    </Section>
  );
}
