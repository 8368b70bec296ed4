import { BOUNDS } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Notice } from '@/components/base';
import { useDestination } from '@/hooks/useDestination';
import { useFormatter } from '@/hooks/useFormatter';
import { useMainNavigation, type Destination } from '@/navigation/routes';
import { createNamedQuickItem } from '@/screens/entry/createNamedQuickItem';
import { SPACING } from '@/theme';

interface QuickKcalCardProps {
  destination: Destination;
  kcal: number;
}

/** Offers to log a bare number from the search field as energy. */
export function QuickKcalCard({ destination, kcal }: QuickKcalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatKcal } = useFormatter();
  const { addAndClose, isAdding } = useDestination(destination);
  const { max } = BOUNDS.quickEntryKcal;

  function addKcal(): void {
    const nutrition = { kcal, proteinG: 0, carbsG: 0, fatG: 0 };
    addAndClose([{ ...createNamedQuickItem(null, nutrition), inputMethod: 'manual' }]);
  }

  return (
    <View style={styles.container}>
      {kcal > max ? (
        <Notice tone="warning" message={t('addFood.quickLimit', { max: formatKcal(max) })} />
      ) : (
        <Card style={styles.card}>
          <Button
            label={t('addFood.addKcal', { kcal: formatKcal(kcal) })}
            icon="flash"
            isLoading={isAdding}
            onPress={addKcal}
          />
          <Button
            label={t('addFood.addDetails')}
            variant="text"
            isSmall
            onPress={() => navigation.navigate('QuickEntry', { destination, kcal })}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  card: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
});
