import type { Food } from '@tanjir/food-core';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Section } from '@/components/base';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

interface FoodChipsProps {
  title: string;
  foods: readonly Food[];
  onSelect: (food: Food) => void;
}

/** Foods that are chosen with one tap. The children are further chips. */
export function FoodChips(props: PropsWithChildren<FoodChipsProps>): ReactElement {
  const { title, foods, onSelect, children } = props;
  const { formatName } = useFormatter();
  return (
    <Section title={title}>
      <View role="group" aria-label={title} style={layout.wrap}>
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
    </Section>
  );
}
