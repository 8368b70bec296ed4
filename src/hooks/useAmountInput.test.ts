import { act, renderHook } from '@testing-library/react-native';
import { buildPortion } from '../../dev/testing/itemFactories';
import { useAmountInput } from './useAmountInput';

const PORTION = buildPortion(30);

function renderInput(amount = { grams: 30, portion: PORTION }) {
  return renderHook(() => useAmountInput(amount)).result;
}

it('keeps an unfinished decimal as typed', () => {
  const input = renderInput();

  act(() => input.current.setQuantityText('2,'));

  expect(input.current.quantityText).toBe('2,');
});

it('multiplies the portion by a quantity with a decimal comma', () => {
  const input = renderInput();

  act(() => input.current.setQuantityText('2,5'));

  expect(input.current.amount).toEqual({ grams: 75, portion: PORTION });
});

it.each(['2,5,1', '', '0', '200'])('has no amount for the quantity %j', (text) => {
  const input = renderInput();

  act(() => input.current.setQuantityText(text));

  expect(input.current.amount).toBeNull();
});

it('logs a typed weight that is no even share of the portion as grams', () => {
  const input = renderInput();

  act(() => input.current.setGramsText('100'));

  expect(input.current.amount).toEqual({ grams: 100, portion: null });
});

it('keeps the weight when the unit changes to grams', () => {
  const input = renderInput({ grams: 90, portion: PORTION });

  act(() => input.current.selectPortion(null));

  expect(input.current.amount).toEqual({ grams: 90, portion: null });
});

it('does not round an untouched amount', () => {
  expect(renderInput({ grams: 10, portion: PORTION }).current.amount.grams).toBe(10);
});
