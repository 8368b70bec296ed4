import { BOUNDS, type Portion } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseNumberInput } from '@/domain/numberInput';
import type { AmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING } from '@/theme';
import { Card, Chip, Notice, Section, Stepper, TextField } from '../base';

const GRAMS_STEP = 10;
/** A lighter portion, such as one ćevap, is counted whole. */
const HALF_STEP_MIN_GRAMS = 70;

interface AmountEditorProps {
  input: AmountInput;
  portions: readonly Portion[];
}

function isSamePortion(first: Portion, second: Portion | null): boolean {
  return first.label === second?.label && first.grams === second.grams;
}

/** Chooses a unit and a quantity, or a weight. */
export function AmountEditor({ input, portions }: AmountEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatPortion, formatPortionLabel, formatNumber } = useFormatter();
  const { portion } = input;
  // An earlier entry may use a portion that the food no longer has.
  const isListed = !portion || portions.some((candidate) => isSamePortion(candidate, portion));
  const choices = isListed ? portions : [portion, ...portions];
  const bounds = { min: formatNumber(BOUNDS.grams.min), max: formatNumber(BOUNDS.grams.max) };

  return (
    <>
      <Section title={t('portion.quantity')}>
        <Card style={[layout.row, styles.card]}>
          <View style={layout.grow}>
            {portion ? (
              <Stepper
                label={t('portion.quantity')}
                text={input.quantityText}
                caption={`${portion.plurals ? '' : '× '}${formatPortionLabel(portion, parseNumberInput(input.quantityText) ?? 1)}`}
                step={portion.grams >= HALF_STEP_MIN_GRAMS ? 0.5 : 1}
                onChangeText={input.setQuantityText}
              />
            ) : (
              <Stepper
                label={t('portion.weight')}
                text={input.gramsText}
                caption={t('portion.gramsCaption', {
                  count: parseNumberInput(input.gramsText) ?? 0,
                })}
                step={GRAMS_STEP}
                onChangeText={input.setGramsText}
              />
            )}
          </View>
          {portion && (
            <TextField
              label={t('portion.weight')}
              isLabelHidden
              suffix="g"
              inputMode="decimal"
              selectTextOnFocus
              maxLength={7}
              value={input.gramsText}
              onChangeText={input.setGramsText}
              style={styles.gramsField}
            />
          )}
        </Card>
        {!input.amount && <Notice tone="error" message={t('portion.invalidAmount', bounds)} />}
      </Section>
      {choices.length > 0 && (
        <Section title={t('portion.unit')}>
          <View role="radiogroup" aria-label={t('portion.unit')} style={layout.wrap}>
            {choices.map((choice, index) => (
              <Chip
                key={index}
                label={formatPortion(choice)}
                isSelected={isSamePortion(choice, portion)}
                onPress={() => input.selectPortion(choice)}
              />
            ))}
            <Chip
              label={t('portion.grams')}
              isSelected={!portion}
              onPress={() => input.selectPortion(null)}
            />
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  gramsField: { width: 102 },
});
