import { WEIGHT_UNITS, type MeasurementUnit } from '@/domain/units';
import { useSettingsStore } from '@/store/settingsStore';

export function useWeightUnit(): MeasurementUnit {
  return WEIGHT_UNITS[useSettingsStore((settings) => settings.units)];
}
