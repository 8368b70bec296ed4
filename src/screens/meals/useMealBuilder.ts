import { BOUNDS, clampToRange } from '@tanjir/food-core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sumItemGrams, type MealContent } from '@/domain/savedMeal';
import { useDraft } from '@/hooks/useDraft';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { playHaptic } from '@/services/device/haptics';
import { EMPTY_MEAL_DRAFT, type MealDraft } from '@/store/mealDraft';
import { showToast } from '@/store/toastStore';

type MealErrors = Partial<Record<'name' | 'servings' | 'cookedGrams' | 'items', string[]>>;

export interface MealBuilder {
  draft: MealDraft;
  updateDraft: (changes: Partial<MealDraft>) => void;
  /** The draft's numbers, with defaults for those that are not valid yet. */
  content: MealContent;
  /** Empty until the first attempt to save. */
  errors: MealErrors;
  save: () => void;
  isSaving: boolean;
}

function estimateCookedGrams({ items, cookingYield }: MealDraft): number | null {
  const rawGrams = sumItemGrams(items);
  if (!cookingYield || rawGrams === 0) return null;
  return clampToRange(Math.round(rawGrams * cookingYield), BOUNDS.cookedGrams);
}

/** The stored draft is the form's state, so that other screens can add ingredients to it. */
export function useMealBuilder(onSaved: () => void): MealBuilder {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const [storedDraft, setDraft] = useDraft('meal');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const draft = storedDraft ?? EMPTY_MEAL_DRAFT;
  const { min, max } = BOUNDS.mealItemCount;

  const schema = z.object({
    name: fields.name,
    servings: fields.integer(BOUNDS.servings),
    cookedGrams: fields.optionalNumber(BOUNDS.cookedGrams),
    items: z
      .array(z.unknown())
      .min(min, t('meals.noIngredients'))
      .max(max, t('meals.tooMany', { max })),
  });
  const result = schema.safeParse(draft);
  const content = {
    items: draft.items,
    servings: schema.shape.servings.safeParse(draft.servings).data ?? 1,
    cookedGrams:
      schema.shape.cookedGrams.safeParse(draft.cookedGrams).data ?? estimateCookedGrams(draft),
  };

  const saveMeal = useLocalMutation(({ meals }, name: string) =>
    meals.saveMeal({ ...draft.savedMeal, ...content, name }),
  );
  const saving = useSingleFlight(async () => {
    setHasSubmitted(true);
    if (!result.success) return false;
    await saveMeal.mutateAsync(result.data.name);
    // The content stays while the sheet closes; an unedited draft is never offered again.
    setDraft({ ...draft, isEdited: false });
    playHaptic('success');
    showToast({ message: t('meals.saved', { name: result.data.name }) });
    onSaved();
    return true;
  });

  return {
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes, isEdited: true }),
    content,
    errors: hasSubmitted && result.error ? z.flattenError(result.error).fieldErrors : {},
    save: () => saving.run(),
    isSaving: saving.isRunning,
  };
}
