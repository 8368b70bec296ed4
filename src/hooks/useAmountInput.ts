import { BOUNDS, isInRange, roundTo, type Amount, type Portion } from '@tanjir/food-core';
import { useState } from 'react';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatter } from './useFormatter';

/** A typed weight keeps its portion when it is a multiple of this share of the portion. */
const PORTION_PRECISION = 0.25;

interface AmountState {
  portion: Portion | null;
  /** The field that the user changed last; the other one is derived from it. */
  field: 'quantity' | 'grams';
  text: string;
  /** Exact, unlike a number parsed back from rounded text. */
  grams: number | null;
}

export interface AmountInput {
  portion: Portion | null;
  quantityText: string;
  gramsText: string;
  /** Null while the input is not a weight within the bounds. */
  amount: Amount | null;
  selectPortion: (portion: Portion | null) => void;
  setQuantityText: (text: string) => void;
  setGramsText: (text: string) => void;
}

function toAmount({ grams, portion }: AmountState, isWeightTyped: boolean): Amount | null {
  if (grams === null || !isInRange(grams, BOUNDS.grams)) return null;
  const isEvenShare = portion !== null && (grams / portion.grams) % PORTION_PRECISION === 0;
  return { grams, portion: isWeightTyped && !isEvenShare ? null : portion };
}

export function useAmountInput(initialAmount: Amount): AmountInput {
  const { formatInput } = useFormatter();
  const [state, setState] = useState(() => createState(initialAmount));
  const { portion, field, text, grams } = state;

  function createState(amount: Amount): AmountState {
    return amount.portion
      ? { ...amount, field: 'quantity', text: formatInput(amount.grams / amount.portion.grams) }
      : { ...amount, field: 'grams', text: formatInput(amount.grams) };
  }

  const deriveText = (unitGrams: number): string =>
    grams === null ? '' : formatInput(grams / unitGrams);

  return {
    portion,
    quantityText: field === 'quantity' ? text : deriveText(portion?.grams ?? 1),
    gramsText: field === 'grams' ? text : deriveText(1),
    amount: toAmount(state, field === 'grams'),
    selectPortion: (nextPortion) =>
      setState(
        createState({
          portion: nextPortion,
          grams: nextPortion?.grams ?? grams ?? initialAmount.grams,
        }),
      ),
    setQuantityText(nextText) {
      const quantity = parseNumberInput(nextText);
      const nextGrams = quantity === null || !portion ? null : roundTo(quantity * portion.grams, 2);
      setState({ portion, field: 'quantity', text: nextText, grams: nextGrams });
    },
    setGramsText: (nextText) =>
      setState({ portion, field: 'grams', text: nextText, grams: parseNumberInput(nextText) }),
  };
}
