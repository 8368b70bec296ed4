import {
  BOUNDS,
  clampToRange,
  KCAL_PER_GRAM,
  type ActivityLevel,
  type Goal,
  type Nutrition,
  type Sex,
} from '@tanjir/food-core';
import type { LocalDate } from './localDate';
import type { Profile, Target } from './records';

const SEX_OFFSET_KCAL: Record<Sex, number> = { m: 5, f: -161 };
const ACTIVITY_FACTOR: Record<ActivityLevel, number> = {
  low: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
};
const GOAL_OFFSET_KCAL: Record<Goal, number> = { lose: -500, keep: 0, gain: 300 };
const PROTEIN_GRAMS_PER_KG = 1.8;
const FAT_SHARE_OF_KCAL = 0.25;

/** Carbohydrate takes the energy that protein and fat leave. */
function fillTarget(kcal: number, proteinG: number, fatShare: number): Nutrition {
  const fatKcal = kcal * fatShare;
  const carbsKcal = Math.max(0, kcal - proteinG * KCAL_PER_GRAM.protein - fatKcal);
  return {
    kcal,
    proteinG,
    carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbs),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
  };
}

/** Changes the energy of `target`, keeping its protein and its share of fat. */
export function scaleTarget(target: Nutrition, kcal: number): Nutrition {
  return fillTarget(kcal, target.proteinG, (target.fatG * KCAL_PER_GRAM.fat) / target.kcal);
}

/** Applies the Mifflin-St Jeor equation, then the activity factor and the goal's offset. */
export function suggestTarget(profile: Profile, weightKg: number, currentYear: number): Nutrition {
  const age = currentYear - profile.birthYear;
  const basalKcal =
    10 * weightKg + 6.25 * profile.heightCm - 5 * age + SEX_OFFSET_KCAL[profile.sex];
  const kcal = basalKcal * ACTIVITY_FACTOR[profile.activity] + GOAL_OFFSET_KCAL[profile.goal];
  const proteinG = Math.round(weightKg * PROTEIN_GRAMS_PER_KG);
  return fillTarget(clampToRange(Math.round(kcal), BOUNDS.targetKcal), proteinG, FAT_SHARE_OF_KCAL);
}

/**
 * Returns the target valid on `date` from `targets`, which are sorted by `validFrom`.
 * A day before the first target uses the first, so that days filled in later have one too.
 */
export function findTargetOn(targets: readonly Target[], date: LocalDate): Target | null {
  return targets.findLast((target) => target.validFrom <= date) ?? targets[0] ?? null;
}
