import type { Food } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base';
import { useMainNavigation, type LoggingParams } from '@/navigation/routes';

interface CorrectionButtonProps {
  food: Food;
  logging: LoggingParams;
}

/** Opens a packaged product or one of the user's own foods in the food form. */
export function CorrectionButton({ food, logging }: CorrectionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isCustom = food.source === 'custom';
  if (!isCustom && food.barcode === null) return null;

  return (
    <Button
      label={t(isCustom ? 'barcode.source.edit' : 'barcode.source.correct')}
      icon="create-outline"
      variant="secondary"
      isSmall
      onPress={() => navigation.navigate('FoodForm', { food, logging })}
    />
  );
}
