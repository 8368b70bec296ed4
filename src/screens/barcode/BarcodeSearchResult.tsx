import { hasValidCheckDigit } from '@tanjir/food-core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice, SkeletonRows } from '@/components/base';
import { FoodAmountRow } from '@/components/food/FoodAmountRow';
import { REMOTE_DEBOUNCE_MS } from '@/components/search/useRemoteResults';
import { getSuggestedAmount, type FoodHistory } from '@/domain/foodHistory';
import { createFoodItem } from '@/domain/foodItem';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useMainNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme';
import type { MethodTabProps } from '../addFood/methodTabProps';
import { LookupFailureView } from './LookupFailureView';
import { useBarcodeLookup } from './useBarcodeLookup';

interface BarcodeSearchResultProps extends MethodTabProps {
  barcode: string;
  history: FoodHistory;
}

/** Replaces the result list while the search field holds a barcode. */
export function BarcodeSearchResult(props: BarcodeSearchResultProps): ReactElement {
  const { barcode, history, destination, addedFoodIds, onQuickAdd, onSelectMethod } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  // A remote hit is cached, so it arrives through this query too.
  const food = useLocalQuery(['foodByBarcode', barcode], ({ foods }) =>
    foods.getFoodByBarcode(barcode),
  );
  const { start, result, barcode: requestedBarcode } = useBarcodeLookup();
  const settledBarcode = useDebouncedValue(barcode, REMOTE_DEBOUNCE_MS);
  const isValid = hasValidCheckDigit(barcode);

  useEffect(() => {
    if (settledBarcode && isValid) start(settledBarcode);
  }, [settledBarcode, isValid, start]);

  if (!food && requestedBarcode === barcode && result && result.status !== 'found') {
    return (
      <LookupFailureView
        barcode={barcode}
        failure={result.status}
        destination={destination}
        onRetry={() => start(barcode)}
        onScanLabel={() => onSelectMethod('label', barcode)}
      />
    );
  }

  function renderContent(): ReactElement {
    if (food === null && settledBarcode && !isValid) {
      return <Notice tone="warning" message={t('barcode.wrongCheckDigit')} />;
    }
    if (!food) return <SkeletonRows rowCount={1} />;
    return (
      <FoodAmountRow
        food={food}
        amount={getSuggestedAmount(food, history)}
        isAdded={addedFoodIds.has(food.id)}
        onSelect={(_, amount) =>
          navigation.navigate('PortionPicker', {
            destination,
            food,
            amount,
            inputMethod: 'barcode',
          })
        }
        onQuickAdd={(_, amount) =>
          onQuickAdd([{ ...createFoodItem(food, amount), inputMethod: 'barcode' }])
        }
      />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
