import type { Food } from '@tanjir/food-core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';

export function useDeleteFood(): (food: Food) => void {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const deleteRecords = useUndoableDelete();
  return (food) =>
    deleteRecords({ ids: [food.id], message: t('common.deleted', { name: formatName(food) }) });
}
