import type { Amount, Food } from '@tanjir/food-core';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge, Button, EmptyState, ListGroup, ListRow } from '@/components/base';
import { FoodPickerModal } from '@/components/search/FoodPickerModal';
import { createSimilarFood } from '@/domain/customFood';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useMainNavigation, type Destination, type LoggingParams } from '@/navigation/routes';
import type { LookupFailure } from '@/services/barcodeLookup';
import { layout, SPACING } from '@/theme';

const FAILURE_ILLUSTRATIONS: Record<LookupFailure, string> = {
  notFound: 'package',
  inStore: 'scale',
  offline: 'cloud',
  timeout: 'hourglass',
  serverError: 'warning',
};

interface LookupFailureViewProps {
  barcode: string;
  failure: LookupFailure;
  destination: Destination;
  onRetry: () => void;
  onScanLabel: () => void;
}

/** Says why a code gave no product and offers the ways to add it. The children are more actions. */
export function LookupFailureView(props: PropsWithChildren<LookupFailureViewProps>): ReactElement {
  const { barcode, failure, destination, onRetry, onScanLabel, children } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isMiss = failure === 'notFound' || failure === 'inStore';
  const logging: LoggingParams = { destination, inputMethod: 'barcode' };

  const saveSimilarFood = useLocalMutation(({ foods }, food: Food) =>
    foods.addCustomFood(createSimilarFood(food, barcode)),
  );
  const similarFoodSubmission = useSingleFlight(async (similarFood: Food, amount: Amount) => {
    const food = await saveSimilarFood.mutateAsync(similarFood);
    navigation.navigate('PortionPicker', { ...logging, food, amount });
    return true;
  });

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <EmptyState
          illustration={FAILURE_ILLUSTRATIONS[failure]}
          title={t(`barcode.failures.${failure}.title`)}
          message={t(`barcode.failures.${failure}.message`)}
        >
          <View style={layout.center}>
            <Badge label={barcode} />
          </View>
        </EmptyState>
        {!isMiss && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
        <ListGroup>
          {isMiss && (
            <ListRow
              label={t('barcode.scanLabel')}
              description={t('barcode.scanLabelHint')}
              icon="document-text-outline"
              hasChevron
              onPress={onScanLabel}
            />
          )}
          <ListRow
            label={t('barcode.chooseSimilar')}
            description={t('barcode.chooseSimilarHint')}
            icon="flash-outline"
            tint="success"
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
          <ListRow
            label={t('barcode.createFood')}
            description={t('barcode.createFoodHint')}
            icon="create-outline"
            tint="warning"
            hasChevron
            onPress={() => navigation.navigate('FoodForm', { barcode, logging })}
          />
        </ListGroup>
        {children}
      </ScrollView>
      {isPickerOpen && (
        <FoodPickerModal
          title={t('barcode.similarTitle')}
          onSelect={similarFoodSubmission.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
