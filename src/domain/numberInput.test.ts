import { parseKcalInput, parseNumberInput } from './numberInput';

it.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['2,', 2],
  [',5', 0.5],
  [' 150 ', 150],
  ['0', 0],
  ['0,125', 0.125],
  ['2.200', 2200],
  ['1,200', 1200],
  ['1 200', 1200],
])('reads %j as %d', (text, expectedValue) => {
  expect(parseNumberInput(text)).toBe(expectedValue);
});

it.each(['2,5,1', '', 'pet', '-3', '1e3', '0x10'])('refuses %j', (text) => {
  expect(parseNumberInput(text)).toBeNull();
});

it.each(['350', '350kcal', '350 KCAL', '350 kalorija', '350 ккал'])(
  'reads %j as energy',
  (text) => {
    expect(parseKcalInput(text)).toBe(350);
  },
);

it('does not read an amount of food as energy', () => {
  expect(parseKcalInput('2 jaja')).toBeNull();
});
