import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/base';
import { DestinationTitle } from '@/components/food/DestinationTitle';
import { FoodHeader } from '@/components/food/FoodHeader';
import { createQuickItem } from '@/domain/foodItem';
import { useDestination } from '@/hooks/useDestination';
import type { MainScreenProps } from '@/navigation/routes';
import { QuickItemFields, useQuickItemForm } from './QuickItemForm';

export function QuickEntryScreen({ route }: MainScreenProps<'QuickEntry'>): ReactElement {
  const { destination, kcal } = route.params;
  const { t } = useTranslation();
  const { addLabel, addAndClose, isAdding, close } = useDestination(destination);
  const initialItem = createQuickItem('', { kcal, proteinG: 0, carbsG: 0, fatG: 0 });
  const { control, handleSubmit } = useQuickItemForm(initialItem);
  const submit = handleSubmit((item) => addAndClose([{ ...item, inputMethod: 'manual' }]));

  return (
    <Sheet
      title={<DestinationTitle destination={destination} />}
      hasBackButton
      onClose={close}
      footer={<Button label={addLabel} isLoading={isAdding} onPress={() => void submit()} />}
    >
      <FoodHeader
        illustration={initialItem.illustration}
        name={t('addFood.quickEntry')}
        description={t('addFood.quickEntryHint')}
      />
      <QuickItemFields control={control} />
    </Sheet>
  );
}
