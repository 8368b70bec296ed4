import { sumNutrition } from '@tanjir/food-core';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@/domain/localDate';
import { findTargetOn } from '@/domain/targets';
import { useTargets } from '@/hooks/useDiary';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalData';

/** Says what would remain of the target on `date` after `addedKcal`; undefined without a day. */
export function useRemainingNote(date: LocalDate | null, addedKcal: number): string | undefined {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const targets = useTargets();
  // A snapshot, so that the new entry is not counted twice while the sheet closes.
  const consumedKcal = useLocalQuery(
    ['consumedKcal', date],
    async ({ diary }) => sumNutrition(date ? await diary.getEntries(date) : []).kcal,
    { isSnapshot: true },
  );

  const target = date && targets ? findTargetOn(targets, date) : null;
  if (!target || consumedKcal === undefined) return undefined;
  const remainingKcal = target.kcal - Math.round(consumedKcal + addedKcal);
  const kcal = formatKcal(Math.abs(remainingKcal));
  return t(remainingKcal >= 0 ? 'portion.remaining' : 'portion.overTarget', { kcal });
}
