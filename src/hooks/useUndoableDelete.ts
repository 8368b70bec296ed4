import { useTranslation } from 'react-i18next';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/store/toastStore';
import { useLocalMutation } from './useLocalData';

interface Deletion {
  ids: string[];
  /** Names the records in the toast. */
  name: string;
}

/** Deletes records of any type, with a toast that can undo the deletion for 5 seconds. */
export function useUndoableDelete(): (deletion: Deletion) => void {
  const { t } = useTranslation();
  const restore = useLocalMutation(({ deletions }, ids: string[]) => deletions.restore(ids));
  const purge = useLocalMutation(({ deletions }, ids: string[]) => deletions.purge(ids));

  return useLocalMutation(
    ({ deletions }, { ids }: Deletion) => deletions.softDelete(ids),
    (_, { ids, name }) => {
      playHaptic('impact');
      const message = t('common.deleted', { name });
      showToast({ message, onUndo: () => restore.mutate(ids), onExpire: () => purge.mutate(ids) });
    },
  ).mutate;
}
