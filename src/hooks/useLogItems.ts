import { sumNutrition } from '@tanjir/food-core';
import { useTranslation } from 'react-i18next';
import type { RecordWrite } from '@/database/recordStore';
import type { FoodItem, NewEntries } from '@/domain/records';
import { useEntitlementGate } from '@/navigation/entitlementGate';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/store/toastStore';
import { useFormatter } from './useFormatter';
import { useLocalMutation } from './useLocalData';

/** Items that were just added, and the way to take them back. */
export interface Addition {
  items: readonly FoodItem[];
  undo: () => void;
}

export interface LogRequest extends NewEntries {
  /** Other records that must be saved together with the entries. */
  relatedWrites?: RecordWrite[];
}

/**
 * Returns the one function that creates log entries. It resolves to null when nothing was saved,
 * after opening the Paywall or showing the failure.
 */
export function useLogItems(): (request: LogRequest) => Promise<Addition | null> {
  const checkEntitlement = useEntitlementGate();
  const addEntries = useLocalMutation(({ diary }, request: LogRequest) =>
    diary.addEntries(request, request.relatedWrites),
  );
  const removeEntries = useLocalMutation(async ({ deletions }, ids: string[]) => {
    await deletions.softDelete(ids);
    await deletions.purge(ids);
  });

  return async (request) => {
    if (!checkEntitlement()) return null;
    const ids = await addEntries.mutateAsync(request).catch(() => null);
    if (!ids) return null;
    playHaptic('success');
    return { items: request.items, undo: () => removeEntries.mutate(ids) };
  };
}

/** Returns a function that names one item, or counts several: "Ćevapi", "3 stavke". */
export function useItemsLabel(): (items: readonly FoodItem[]) => string {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  return (items) =>
    items.length === 1 && items[0]
      ? formatName(items[0])
      : t('common.itemCount', { count: items.length });
}

export function useAdditionToast(): (addition: Addition | null) => void {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const getItemsLabel = useItemsLabel();
  return (addition) => {
    if (!addition) return;
    const name = t('common.added', { name: getItemsLabel(addition.items) });
    const message = `${name} · ${formatKcal(sumNutrition(addition.items).kcal)}`;
    showToast({ message, onUndo: addition.undo });
  };
}
