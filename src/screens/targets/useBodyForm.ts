import { zodResolver } from '@hookform/resolvers/zod';
import {
  ACTIVITY_LEVELS,
  BOUNDS,
  GOALS,
  SEXES,
  type ActivityLevel,
  type Goal,
  type Sex,
} from '@tanjir/food-core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Body } from '@/domain/records';
import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
  HEIGHT_UNITS,
  WEIGHT_UNITS,
  type MeasurementUnit,
} from '@/domain/units';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettingsStore } from '@/store/settingsStore';

const MIN_AGE = 13;
const MAX_AGE = 110;

export interface BodyInput {
  sex: Sex | null;
  birthYear: string;
  height: string;
  weight: string;
  activity: ActivityLevel;
  goal: Goal;
}

export type BodyForm = UseFormReturn<BodyInput, unknown, Body>;

export function useBodyForm({ profile, weightKg }: Partial<Body>, currentYear: number): BodyForm {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const fields = useFieldSchemas();
  const units = useSettingsStore((settings) => settings.units);
  const heightUnit = HEIGHT_UNITS[units];
  const weightUnit = WEIGHT_UNITS[units];

  const schema = z
    .object({
      sex: z
        .enum(SEXES)
        .nullable()
        .pipe(z.enum(SEXES, t('onboarding.chooseSex'))),
      birthYear: fields.integer({ min: currentYear - MAX_AGE, max: currentYear - MIN_AGE }),
      height: fields.number(convertRangeFromMetric(BOUNDS.heightCm, heightUnit)),
      weight: fields.number(convertRangeFromMetric(BOUNDS.weightKg, weightUnit)),
      activity: z.enum(ACTIVITY_LEVELS),
      goal: z.enum(GOALS),
    })
    .transform(({ height, weight, ...rest }) => ({
      profile: { ...rest, heightCm: convertToMetric(height, heightUnit, profile?.heightCm) },
      weightKg: convertToMetric(weight, weightUnit, weightKg),
    }));

  const formatMeasurement = (value: number | undefined, unit: MeasurementUnit): string =>
    value === undefined ? '' : formatInput(convertFromMetric(value, unit));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      sex: profile?.sex ?? null,
      birthYear: profile ? String(profile.birthYear) : '',
      height: formatMeasurement(profile?.heightCm, heightUnit),
      weight: formatMeasurement(weightKg, weightUnit),
      activity: profile?.activity ?? 'light',
      goal: profile?.goal ?? 'keep',
    },
  });
}
