import type { Amount, Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SegmentedControl } from '@/components/base';
import { getSizedAmounts, PORTION_SIZES } from '@/domain/portionSizes';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

interface SizeSelectorProps {
  food: Food;
  grams: number | null;
  onSelect: (amount: Amount) => void;
}

export function SizeSelector({ food, grams, onSelect }: SizeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatter();
  const amounts = getSizedAmounts(food);
  return (
    <View style={layout.tightStack}>
      <SegmentedControl
        label={t('estimates.review.size')}
        values={PORTION_SIZES}
        selectedValue={PORTION_SIZES.find((size) => amounts[size].grams === grams) ?? null}
        getLabel={(size) =>
          `${t(`estimates.review.sizes.${size}`)}\n${formatGrams(amounts[size].grams)}`
        }
        onSelect={(size) => onSelect(amounts[size])}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('estimates.review.typicalPortions')}
      </AppText>
    </View>
  );
}
