import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel } from '@/components/base';
import type { FoodItem } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { QuickItemFields, useQuickItemForm } from '@/screens/entry/QuickItemForm';

interface QuickIngredientPanelProps {
  item: FoodItem;
  onChange: (item: FoodItem) => void;
  onClose: () => void;
}

/** Edits an ingredient that has totals but no weight. */
export function QuickIngredientPanel(props: QuickIngredientPanelProps): ReactElement {
  const { item, onChange, onClose } = props;
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { control, handleSubmit } = useQuickItemForm(item);
  const submit = handleSubmit((changedItem) => onChange(changedItem));

  return (
    <Panel
      title={formatName(item)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => void submit()} />}
    >
      <QuickItemFields control={control} />
    </Panel>
  );
}
