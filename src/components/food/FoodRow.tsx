import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMatchRanges } from '@/domain/nameMatching';
import { layout, SPACING } from '@/theme';
import { AppText, IllustrationTile, Touchable, type TouchableProps } from '../base';

interface FoodRowProps extends Omit<TouchableProps, 'children'> {
  illustration: string;
  name: string;
  brand?: string | null;
  description: string;
  /** Search text whose matches in `name` are coloured. */
  highlightText?: string;
  /** Text at the end of the pressable area, such as kcal. */
  value?: string;
  /** A button beside the pressable area. */
  action?: ReactNode;
}

function highlightMatches(name: string, highlightText: string): ReactNode[] {
  const parts: ReactNode[] = [];
  let position = 0;
  for (const { start, end } of findMatchRanges(name, highlightText)) {
    parts.push(
      name.slice(position, start),
      <AppText key={start} variant="row" color="primaryText">
        {name.slice(start, end)}
      </AppText>,
    );
    position = end;
  }
  return [...parts, name.slice(position)];
}

/** The row of every list of foods, entries and ingredients. */
export function FoodRow({
  illustration,
  name,
  brand,
  description,
  highlightText,
  value,
  action,
  style,
  ...touchableProps
}: FoodRowProps): ReactElement {
  return (
    <View style={[layout.tightRow, style]}>
      <Touchable {...touchableProps} style={[layout.row, layout.grow, styles.row]}>
        <IllustrationTile name={illustration} />
        <View style={layout.grow}>
          <AppText variant="row" numberOfLines={2}>
            {highlightText ? highlightMatches(name, highlightText) : name}
            {brand && <AppText variant="secondary" color="textSecondary">{`  ${brand}`}</AppText>}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
        {value && (
          <AppText variant="row" isNumeric>
            {value}
          </AppText>
        )}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 58, paddingVertical: SPACING.xs + 2 } });
