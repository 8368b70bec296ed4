import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/base';
import { AmountEditor } from '@/components/food/AmountEditor';
import { DestinationTitle } from '@/components/food/DestinationTitle';
import { FoodHeader } from '@/components/food/FoodHeader';
import { NutritionCard } from '@/components/food/NutritionCard';
import { createFoodItem } from '@/domain/foodItem';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useDestination } from '@/hooks/useDestination';
import { useFormatter } from '@/hooks/useFormatter';
import type { MainScreenProps } from '@/navigation/routes';
import { CorrectionButton } from './CorrectionButton';
import { FavoriteButton } from './FavoriteButton';
import { RecipeCard } from './RecipeCard';
import { SourceNote } from './SourceNote';
import { useRemainingNote } from './useRemainingNote';

export function PortionPickerScreen({ route }: MainScreenProps<'PortionPicker'>): ReactElement {
  const { food, amount, ...logging } = route.params;
  const { destination, inputMethod, estimateId } = logging;
  const { t } = useTranslation();
  const { formatName, formatKcal } = useFormatter();
  const { addLabel, addAndClose, isAdding, close } = useDestination(destination);
  const input = useAmountInput(amount);
  const item = input.amount && createFoodItem(food, input.amount);
  const date = destination.kind === 'diary' ? destination.date : null;
  const remainingNote = useRemainingNote(date, item?.kcal ?? 0);
  const energyDensity = t('portion.per100', { kcal: formatKcal(food.kcalPer100) });

  return (
    <Sheet
      title={<DestinationTitle destination={destination} />}
      hasBackButton
      onClose={close}
      footer={
        <Button
          label={addLabel}
          isDisabled={!item}
          isLoading={isAdding}
          onPress={() => item && addAndClose([{ ...item, inputMethod, estimateId }])}
        />
      }
    >
      <FoodHeader
        illustration={food.illustration}
        name={formatName(food)}
        description={food.brand ? `${food.brand} · ${energyDensity}` : energyDensity}
      >
        <FavoriteButton foodId={food.id} />
      </FoodHeader>
      <NutritionCard nutrition={item} note={item ? remainingNote : undefined} />
      <AmountEditor input={input} portions={food.portions} />
      {food.isRecipe && <RecipeCard food={food} destination={destination} />}
      <SourceNote food={food} />
      <CorrectionButton food={food} logging={logging} />
    </Sheet>
  );
}
