import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/theme';
import { FormField } from '../base';
import { MACROS, type Macro } from './macros';

/** The longest label then fits a third of a 360-point screen. */
const MAX_LABEL_SCALE = 1.1;

interface MacroFieldsProps<Values extends Record<Macro['field'], string>, Output> {
  control: Control<Values, unknown, Output>;
  placeholder?: string;
  getWarning?: (field: Macro['field']) => string | undefined;
  onChange?: () => void;
}

/** Protein, carbohydrate and fat in grams, side by side. */
export function MacroFields<Values extends Record<Macro['field'], string>, Output>({
  control,
  placeholder,
  getWarning,
  onChange,
}: MacroFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.columns}>
      {MACROS.map(({ name, field }) => (
        <FormField
          key={name}
          control={control}
          name={field as FieldPath<Values>}
          label={t(`common.macros.${name}`)}
          maxLabelScale={MAX_LABEL_SCALE}
          suffix="g"
          inputMode="decimal"
          selectTextOnFocus
          placeholder={placeholder}
          warning={getWarning?.(field)}
          onChangeText={onChange}
          style={layout.grow}
        />
      ))}
    </View>
  );
}
