import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Panel } from '@/components/base';
import type { FoodItem, SavedMeal } from '@/domain/records';
import { MealAmountFields, useMealAmount } from './MealAmountFields';

interface SavedMealPanelProps {
  meal: SavedMeal;
  addLabel: string;
  onAdd: (items: FoodItem[]) => void;
  onEdit: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The actions on a saved meal. Choosing an amount is a second step of the same panel. */
export function SavedMealPanel(props: SavedMealPanelProps): ReactElement {
  const { meal, addLabel, onAdd, onEdit, onDuplicate, onDelete, onClose } = props;
  const { t } = useTranslation();
  const [isChoosingAmount, setIsChoosingAmount] = useState(false);
  const amount = useMealAmount(meal);
  const { items } = amount;

  return (
    <Panel
      title={meal.name}
      onClose={onClose}
      footer={
        isChoosingAmount && (
          <Button label={addLabel} isDisabled={!items} onPress={() => items && onAdd(items)} />
        )
      }
    >
      {isChoosingAmount ? (
        <MealAmountFields amount={amount} />
      ) : (
        <ListGroup>
          <ListRow
            icon="scale-outline"
            label={t('meals.chooseAmount')}
            onPress={() => setIsChoosingAmount(true)}
          />
          <ListRow icon="create-outline" label={t('common.edit')} onPress={onEdit} />
          <ListRow icon="copy-outline" label={t('meals.duplicate')} onPress={onDuplicate} />
          <ListRow
            icon="trash-outline"
            label={t('common.delete')}
            isDestructive
            onPress={onDelete}
          />
        </ListGroup>
      )}
    </Panel>
  );
}
