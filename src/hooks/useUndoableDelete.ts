import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/store/toastStore';
import { useLocalMutation } from './useLocalData';

export interface Deletion {
  ids: string[];
  /** The toast's text. */
  message: string;
}

/** Deletes records of any type, with a toast that can undo the deletion for 5 seconds. */
export function useUndoableDelete(): (deletion: Deletion) => void {
  const restore = useLocalMutation(({ deletions }, ids: string[]) => deletions.restore(ids));
  const purge = useLocalMutation(({ deletions }, ids: string[]) => deletions.purge(ids));

  return useLocalMutation(
    ({ deletions }, { ids }: Deletion) => deletions.softDelete(ids),
    (_, { ids, message }) => {
      playHaptic('impact');
      showToast({ message, onUndo: () => restore.mutate(ids), onExpire: () => purge.mutate(ids) });
    },
  ).mutate;
}
