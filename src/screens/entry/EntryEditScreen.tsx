import type { Amount } from '@tanjir/food-core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet } from '@/components/base';
import { AmountEditor } from '@/components/food/AmountEditor';
import { FoodHeader } from '@/components/food/FoodHeader';
import { LocationFields } from '@/components/food/LocationFields';
import { NutritionCard } from '@/components/food/NutritionCard';
import { changeItemAmount, getItemAmount } from '@/domain/foodItem';
import type { FoodItem, LogEntry } from '@/domain/records';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useItemPortions } from '@/hooks/useFoods';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useEntitlementGate } from '@/navigation/entitlementGate';
import { useMainNavigation, type MainScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/device/haptics';
import { selectDate } from '@/store/dayStore';
import { QuickItemFields, useQuickItemForm } from './QuickItemForm';

interface EntrySheetProps {
  entry: LogEntry;
  /** Validates the fields, and calls `save` with the edited item when they are valid. */
  onSubmit: (save: (item: FoodItem) => void) => void;
  isInvalid?: boolean;
  children: ReactNode;
}

function EntrySheet({ entry, onSubmit, isInvalid, children }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatName, formatKcal } = useFormatter();
  const checkEntitlement = useEntitlementGate();
  const deleteRecords = useUndoableDelete();
  const updateEntry = useLocalMutation(({ diary }, edited: LogEntry) => diary.updateEntry(edited));
  const [location, setLocation] = useState({ date: entry.date, slot: entry.slot });
  const name = formatName(entry);

  const saving = useSingleFlight(async (item: FoodItem) => {
    if (!checkEntitlement()) return false;
    await updateEntry.mutateAsync({ ...entry, ...item, ...location });
    playHaptic('success');
    selectDate(location.date);
    navigation.goBack();
    return true;
  });

  function deleteEntry(): void {
    // After the first tap of a double tap, the sheet is closing.
    if (!navigation.isFocused()) return;
    deleteRecords({ ids: [entry.id], name });
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('portion.editEntry')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isInvalid}
          isLoading={saving.isRunning}
          onPress={() => onSubmit(saving.run)}
        />
      }
    >
      <FoodHeader
        illustration={entry.illustration}
        name={name}
        description={
          entry.per100
            ? t('portion.per100', { kcal: formatKcal(entry.per100.kcalPer100) })
            : undefined
        }
      >
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('portion.deleteEntry')}
          onPress={deleteEntry}
        />
      </FoodHeader>
      {children}
      <LocationFields location={location} onChange={setLocation} />
    </Sheet>
  );
}

function WeighedEntrySheet({ entry, amount }: { entry: LogEntry; amount: Amount }): ReactElement {
  const portions = useItemPortions(entry);
  const input = useAmountInput(amount);
  const item = input.amount && changeItemAmount(entry, input.amount);

  return (
    <EntrySheet entry={entry} isInvalid={!item} onSubmit={(save) => item && save(item)}>
      <NutritionCard nutrition={item} />
      <AmountEditor input={input} portions={portions} />
    </EntrySheet>
  );
}

function QuickEntrySheet({ entry }: { entry: LogEntry }): ReactElement {
  const { control, handleSubmit } = useQuickItemForm(entry);
  return (
    <EntrySheet entry={entry} onSubmit={(save) => void handleSubmit((item) => save(item))()}>
      <QuickItemFields control={control} />
    </EntrySheet>
  );
}

export function EntryEditScreen({ route }: MainScreenProps<'EntryEdit'>): ReactElement {
  const { entry } = route.params;
  const amount = getItemAmount(entry);
  return amount ? (
    <WeighedEntrySheet entry={entry} amount={amount} />
  ) : (
    <QuickEntrySheet entry={entry} />
  );
}
