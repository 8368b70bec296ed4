import { getUsualAmount, type Food } from '@tanjir/food-core';
import { useTranslation } from 'react-i18next';
import type { CustomFoodData } from '@/domain/records';
import { useEstimateOutcome } from '@/hooks/useEstimateOutcome';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useSingleFlight, type SingleFlight } from '@/hooks/useSingleFlight';
import { useMainNavigation, type FoodFormParams } from '@/navigation/routes';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/store/toastStore';

/** Saves the form's food once, calls `onSaved`, and leaves the form. */
export function useSaveFood(
  params: FoodFormParams,
  onSaved: () => void,
): SingleFlight<[CustomFoodData]> {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useMainNavigation();
  const markLabelSaved = useEstimateOutcome('label', params.label && params.logging?.estimateId);

  const saveFood = useLocalMutation(async ({ foods }, data: CustomFoodData) =>
    params.food
      ? foods.saveCustomFood(data, params.food.id)
      : foods.addCustomFood({ ...data, illustration: await foods.suggestIllustration(data) }),
  );

  function continueWithFood(food: Food): void {
    if (params.logging) {
      const pickerParams = { ...params.logging, food, amount: getUsualAmount(food) };
      // An existing food was opened from its Portion Picker, which keeps the amount typed so far.
      if (params.food) navigation.popTo('PortionPicker', pickerParams);
      else navigation.replace('PortionPicker', pickerParams);
    } else {
      navigation.goBack();
      showToast({ message: t('foodForm.saved', { name: formatName(food) }) });
    }
  }

  return useSingleFlight(async (data: CustomFoodData) => {
    const food = await saveFood.mutateAsync(data);
    playHaptic('success');
    if (params.label) markLabelSaved();
    onSaved();
    continueWithFood(food);
    return true;
  });
}
