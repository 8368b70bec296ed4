import { parseFoodQuery } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base';
import { truncateName } from '@/domain/truncateName';
import { useMainNavigation, type Destination } from '@/navigation/routes';

interface CreateFoodButtonProps {
  destination: Destination;
  /** The search text; without its amount it becomes the food's name. */
  text: string;
  variant: 'primary' | 'text';
}

function createFoodName(text: string): string {
  const name = truncateName(parseFoodQuery(text).foodText.trim());
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function CreateFoodButton(props: CreateFoodButtonProps): ReactElement {
  const { destination, text, variant } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Button
      label={t('barcode.createFood')}
      icon="add"
      variant={variant}
      onPress={() =>
        navigation.navigate('FoodForm', {
          name: createFoodName(text),
          logging: { destination, inputMethod: 'search' },
        })
      }
    />
  );
}
