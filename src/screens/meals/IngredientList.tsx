import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, Notice, Section } from '@/components/base';
import { FoodRow } from '@/components/food/FoodRow';
import { getItemAmount } from '@/domain/foodItem';
import type { FoodItem } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { useMainNavigation, type AddFoodMethod } from '@/navigation/routes';
import { showToast } from '@/store/toastStore';
import { layout, SPACING } from '@/theme';
import { IngredientPanel } from './IngredientPanel';
import { QuickIngredientPanel } from './QuickIngredientPanel';

interface IngredientListProps {
  items: FoodItem[];
  error?: string;
  onChange: (items: FoodItem[]) => void;
}

export function IngredientList({ items, error, onChange }: IngredientListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { drafts } = useAccount();
  const { formatName, formatItemAmount, formatKcal } = useFormatter();
  const [editedItem, setEditedItem] = useState<FoodItem | null>(null);
  const editedAmount = editedItem && getItemAmount(editedItem);

  function addIngredient(method: AddFoodMethod): void {
    navigation.push('AddFood', { destination: { kind: 'meal' }, method });
  }

  function removeItem(item: FoodItem, index: number): void {
    onChange(items.filter((_, otherIndex) => otherIndex !== index));
    showToast({
      message: t('common.deleted', { name: formatName(item) }),
      onUndo() {
        // The draft may have changed, or been saved, since the removal.
        const { meal } = drafts.getState();
        if (!meal?.isEdited) return;
        const restoredItems = [...meal.items.slice(0, index), item, ...meal.items.slice(index)];
        drafts.setState({ meal: { ...meal, items: restoredItems } });
      },
    });
  }

  function replaceEditedItem(changedItem: FoodItem): void {
    onChange(items.map((item) => (item === editedItem ? changedItem : item)));
    setEditedItem(null);
  }

  return (
    <Section title={t('meals.ingredients')}>
      <Card style={styles.card}>
        {items.length === 0 && (
          <AppText color="textSecondary" isCentered style={styles.hint}>
            {t('meals.ingredientsHint')}
          </AppText>
        )}
        {items.map((item, index) => (
          <FoodRow
            key={index}
            illustration={item.illustration}
            name={formatName(item)}
            description={`${formatItemAmount(item)} · ${formatKcal(item.kcal)}`}
            onPress={() => setEditedItem(item)}
            action={
              <IconButton
                icon="close"
                label={t('meals.removeIngredient', { name: formatName(item) })}
                onPress={() => removeItem(item, index)}
              />
            }
          />
        ))}
        <View style={[layout.columns, styles.actions]}>
          <Button
            label={t('common.addIngredient')}
            icon="add"
            variant="secondary"
            isSmall
            onPress={() => addIngredient('search')}
            style={layout.grow}
          />
          <IconButton
            icon="barcode-outline"
            variant="tinted"
            label={t('meals.scanIngredient')}
            onPress={() => addIngredient('barcode')}
          />
        </View>
      </Card>
      {error && <Notice tone="error" message={error} />}
      {editedItem && editedAmount && (
        <IngredientPanel
          item={editedItem}
          amount={editedAmount}
          onChange={replaceEditedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
      {editedItem && !editedAmount && (
        <QuickIngredientPanel
          item={editedItem}
          onChange={replaceEditedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  hint: { padding: SPACING.md },
  actions: { paddingVertical: SPACING.xs },
});
