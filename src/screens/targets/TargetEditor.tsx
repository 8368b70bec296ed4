import { zodResolver } from '@hookform/resolvers/zod';
import { BOUNDS, calculateKcalFromMacros, isInRange, type Nutrition } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, FormField, Notice, Screen } from '@/components/base';
import { MacroFields } from '@/components/food/MacroFields';
import { MACROS } from '@/components/food/macros';
import { parseNumberInput } from '@/domain/numberInput';
import type { Body } from '@/domain/records';
import { scaleTarget } from '@/domain/targets';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation } from '@/hooks/useLocalData';
import { playHaptic } from '@/services/device/haptics';
import { useDayStore } from '@/store/dayStore';
import { TargetPreview } from './TargetPreview';

const KCAL_MISMATCH_TOLERANCE = 50;

interface TargetEditorProps {
  headerAction?: ReactElement;
  initialTarget: Nutrition;
  note: string;
  /** Saved together with the target. */
  body?: Partial<Body>;
  onSaved: () => void;
}

function calculateMacroKcal({ proteinG, carbsG, fatG }: Nutrition): number {
  return calculateKcalFromMacros({ proteinPer100: proteinG, carbsPer100: carbsG, fatPer100: fatG });
}

/** Edits a target and saves it as valid from today. */
export function TargetEditor(props: TargetEditorProps): ReactElement {
  const { initialTarget, note, body, onSaved } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const today = useDayStore((state) => state.today);
  const fields = useFieldSchemas();
  const macro = fields.integer(BOUNDS.targetMacroG);
  const kcal = fields.integer(BOUNDS.targetKcal);
  const schema = z.object({ kcal, proteinG: macro, carbsG: macro, fatG: macro });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      kcal: String(initialTarget.kcal),
      proteinG: String(initialTarget.proteinG),
      carbsG: String(initialTarget.carbsG),
      fatG: String(initialTarget.fatG),
    },
  });
  const values = useWatch({ control });
  const target = schema.safeParse(values).data;
  const macroKcal = target && calculateMacroKcal(target);
  const [hasEditedMacros, setHasEditedMacros] = useState(false);

  const saveTarget = useLocalMutation(
    ({ goals }, edited: Nutrition) => goals.saveTarget({ ...edited, validFrom: today }, body),
    () => {
      playHaptic('success');
      onSaved();
    },
  );

  function updateMacros(kcalText: string): void {
    const typedKcal = parseNumberInput(kcalText);
    if (hasEditedMacros || typedKcal === null || !isInRange(typedKcal, BOUNDS.targetKcal)) return;
    const scaledTarget = scaleTarget(initialTarget, typedKcal);
    MACROS.forEach(({ field }) => setValue(field, String(scaledTarget[field])));
  }

  return (
    <Screen
      headerAction={props.headerAction}
      title={t('onboarding.targetsTitle')}
      footer={
        <Button
          label={t('onboarding.saveTarget')}
          isLoading={saveTarget.isPending}
          isDisabled={saveTarget.isSuccess}
          onPress={() => void handleSubmit((edited) => saveTarget.mutate(edited))()}
        />
      }
    >
      <TargetPreview kcal={kcal.safeParse(values.kcal).data ?? null} />
      <AppText color="textSecondary">{note}</AppText>
      <FormField
        control={control}
        name="kcal"
        label={t('common.calories')}
        suffix="kcal"
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={updateMacros}
      />
      <MacroFields control={control} onChange={() => setHasEditedMacros(true)} />
      {target &&
        macroKcal !== undefined &&
        Math.abs(macroKcal - target.kcal) > KCAL_MISMATCH_TOLERANCE && (
          <Notice message={t('onboarding.macroMismatch', { kcal: formatKcal(macroKcal) })} />
        )}
    </Screen>
  );
}
