import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListGroup, ListRow, Panel } from '@/components/base';
import { LocationFields } from '@/components/food/LocationFields';
import { pickFoodItem } from '@/domain/foodItem';
import { addDays } from '@/domain/localDate';
import type { DiaryLocation, LogEntry } from '@/domain/records';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useOpenMealBuilder } from '@/screens/meals/useOpenMealBuilder';
import { useDayStore } from '@/store/dayStore';
import { useCopyEntries } from './useCopyEntries';

interface SlotMenuProps {
  location: DiaryLocation;
  entries: readonly LogEntry[];
}

/** The actions on a whole meal section. */
export function SlotMenu({ location, entries }: SlotMenuProps): ReactElement {
  const { t } = useTranslation();
  const today = useDayStore((state) => state.today);
  const copyEntries = useCopyEntries();
  const openMealBuilder = useOpenMealBuilder();
  const deleteRecords = useUndoableDelete();
  const [isOpen, setIsOpen] = useState(false);
  const [copyLocation, setCopyLocation] = useState<DiaryLocation | null>(null);
  const slotName = t(`common.slots.${location.slot}`);

  function closeMenu(): void {
    setIsOpen(false);
    setCopyLocation(null);
  }

  function startCopy(): void {
    setCopyLocation({ ...location, date: location.date === today ? addDays(today, 1) : today });
  }

  function finishCopy(targetLocation: DiaryLocation): void {
    closeMenu();
    void copyEntries(entries, targetLocation);
  }

  function saveAsMeal(): void {
    closeMenu();
    openMealBuilder({ items: entries.map(pickFoodItem) });
  }

  function deleteAll(): void {
    closeMenu();
    const ids = entries.map((entry) => entry.id);
    deleteRecords({ ids, name: slotName });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('today.slotActions', { slot: slotName })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Panel title={copyLocation ? t('today.copyTo') : slotName} onClose={closeMenu}>
          {copyLocation ? (
            <>
              <LocationFields location={copyLocation} onChange={setCopyLocation} />
              <Button label={t('today.copy')} onPress={() => finishCopy(copyLocation)} />
            </>
          ) : (
            <ListGroup>
              <ListRow icon="copy-outline" label={t('today.copyMeal')} onPress={startCopy} />
              <ListRow
                icon="bookmark-outline"
                label={t('meals.saveSection')}
                onPress={saveAsMeal}
              />
              <ListRow
                icon="trash-outline"
                label={t('today.deleteAll')}
                isDestructive
                onPress={deleteAll}
              />
            </ListGroup>
          )}
        </Panel>
      )}
    </>
  );
}
