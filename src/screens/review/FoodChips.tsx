import type { Food } from '@tanjir/food-core';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, Section } from '@/components/base';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

interface FoodChipsProps {
  title: string;
  foods: readonly Food[];
  /** Scrolls sideways instead of wrapping. */
  isSingleLine?: boolean;
  onSelect: (food: Food) => void;
}

/** Foods that are chosen with one tap. The children are further chips. */
export function FoodChips(props: PropsWithChildren<FoodChipsProps>): ReactElement {
  const { title, foods, isSingleLine, onSelect, children } = props;
  const { formatName } = useFormatter();
  const chips = (
    <View role="group" aria-label={title} style={isSingleLine ? layout.columns : layout.wrap}>
      {foods.map((food) => (
        <Chip
          key={food.id}
          label={food.brand ? `${formatName(food)} · ${food.brand}` : formatName(food)}
          illustration={food.illustration}
          onPress={() => onSelect(food)}
        />
      ))}
      {children}
    </View>
  );

  return (
    <Section title={title}>
      {isSingleLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Section>
  );
}
