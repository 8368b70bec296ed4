import { sumNutrition } from '@tanjir/food-core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/base';
import type { FoodItem } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useItemsLabel, type Addition } from '@/hooks/useLogItems';
import { layout } from '@/theme';

interface AdditionFooterProps {
  addition: Addition;
  /** The items of all additions since the sheet opened, including `addition`. */
  addedItems: readonly FoodItem[];
  onUndo: () => void;
  onDone: () => void;
}

export function AdditionFooter(props: AdditionFooterProps): ReactElement {
  const { addition, addedItems, onUndo, onDone } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const isCompact = useIsCompact();
  const message = t('common.added', { name: useItemsLabel()(addition.items) });
  const kcal = formatKcal(sumNutrition(addedItems).kcal);

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [addition, message]);

  return (
    <View style={layout.tightRow}>
      <View role="status" style={layout.grow}>
        <AppText variant="action" numberOfLines={1}>
          {message}
        </AppText>
        {!isCompact && (
          <AppText variant="secondary" color="textSecondary">
            {addedItems.length > addition.items.length ? t('addFood.addedTotal', { kcal }) : kcal}
          </AppText>
        )}
      </View>
      <Button label={t('common.undo')} variant="text" isSmall onPress={onUndo} />
      <Button label={t('common.done')} isSmall={isCompact} onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({ done: { minWidth: 104 } });
