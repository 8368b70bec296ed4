import type { ReactElement } from 'react';
import { findFoodByBarcode } from '@/domain/customFood';
import { useCustomFoods } from '@/hooks/useFoods';
import { useMainNavigation } from '@/navigation/routes';
import type { Estimate } from '@/services/api/estimatesApi';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { ImageTab, type CapturedImage } from './ImageTab';

export function LabelTab({ destination, barcode, onSelectMethod }: MethodTabProps): ReactElement {
  const navigation = useMainNavigation();
  const customFoods = useCustomFoods() ?? [];
  // Once its food is created, the code of the missed scan must not pass to the next label.
  const isBarcodeUsed = barcode && findFoodByBarcode(customFoods, barcode);

  /** Without `estimate`, the user copies the values from the photo. */
  function openFoodForm(image: CapturedImage, estimate?: Estimate): void {
    const item = estimate?.items[0];
    const { kcal = null, proteinG = null, carbsG = null, fatG = null } = item ?? {};
    navigation.navigate('FoodForm', {
      barcode: image.barcode,
      label: {
        values: { kcal, proteinG, carbsG, fatG },
        basis: item?.label?.basis ?? '100g',
        doubtfulFields: item?.label?.doubtfulFields ?? [],
        photoUri: image.uri,
      },
      logging: { destination, inputMethod: 'label', estimateId: estimate?.id },
    });
  }

  return (
    <ImageTab
      kind="label"
      destination={destination}
      barcode={isBarcodeUsed ? undefined : barcode}
      onSelectMethod={onSelectMethod}
      onReady={(estimate, image) => openFoodForm(image, estimate)}
      onEnterManually={openFoodForm}
    />
  );
}
