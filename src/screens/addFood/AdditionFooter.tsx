import { sumNutrition } from '@tanjir/food-core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/base';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useItemsLabel, type Addition } from '@/hooks/useLogItems';
import { layout } from '@/theme';

interface AdditionFooterProps {
  addition: Addition;
  onUndo: () => void;
  onDone: () => void;
}

export function AdditionFooter({ addition, onUndo, onDone }: AdditionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const isCompact = useIsCompact();
  const message = t('common.added', { name: useItemsLabel()(addition.items) });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [addition, message]);

  return (
    <View style={layout.tightRow}>
      <View role="status" style={layout.grow}>
        <AppText variant="action" numberOfLines={1}>
          {message}
        </AppText>
        {!isCompact && (
          <AppText variant="secondary" color="textSecondary">
            {formatKcal(sumNutrition(addition.items).kcal)}
          </AppText>
        )}
      </View>
      <Button label={t('common.undo')} variant="text" isSmall onPress={onUndo} />
      <Button label={t('common.done')} isSmall={isCompact} onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({ done: { minWidth: 104 } });
