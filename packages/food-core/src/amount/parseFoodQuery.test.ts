import { array, assert, constantFrom, property } from 'fast-check';
import { parseFoodQuery } from './parseFoodQuery.ts';

describe('parseFoodQuery', () => {
  it.each([
    ['200g cevapa', 'cevapa', 200, 'gram'],
    ['200 gr. sira', 'sira', 200, 'gram'],
    ['500 г брашна', 'брашна', 500, 'gram'],
    ['12,5 dag maslaca', 'maslaca', 125, 'gram'],
    ['1.000 g lubenice', 'lubenice', 1000, 'gram'],
    ['pola kile hleba', 'hleba', 500, 'gram'],
    ['po kile hleba', 'hleba', 500, 'gram'],
    ['200-ak grama mesa', 'mesa', 200, 'gram'],
    ['dvije fete kruha', 'kruha', 2, 'slice'],
    ['2 feta sira', 'feta sira', 2, null],
    ['sto pedeset grama sira', 'sira', 150, 'gram'],
    ['150 – 200 g sira', 'sira', 175, 'gram'],
    ['2 x 30g sira', 'sira', 60, 'gram'],
    ['1,5 dl mleka', 'mleka', 150, 'milliliter'],
    ['litar i po vode', 'vode', 1500, 'milliliter'],
    ['2 jaja', 'jaja', 2, null],
    ['pola bureka', 'bureka', 0.5, null],
    ['jedna i po banana', 'banana', 1.5, null],
    ['2 ½ čajne žličice cimeta', 'cimeta', 2.5, 'teaspoon'],
    ['1 i 1/2 šolja brašna', 'brašna', 1.5, 'cup'],
    ['tri četvrtine šolje mleka', 'mleka', 0.75, 'cup'],
    ['2 pune kašike meda', 'meda', 2, 'tablespoon'],
    ['parče pogače', 'pogače', 1, 'slice'],
    ['half a cup of oats', 'oats', 0.5, 'cup'],
    ['red čokolade', 'čokolade', 1, 'slice'],
    ['1 red bull', 'red bull', 1, null],
    ['piletina 200g', 'piletina', 200, 'gram'],
    ['kajmak – 250 g', 'kajmak', 250, 'gram'],
    ['mleko 3,2% 2 dl', 'mleko 3,2%', 200, 'milliliter'],
    ['jaje na oko 2 kom', 'jaje na oko', 2, 'piece'],
    ['jaja x3', 'jaja', 3, null],
    ['200 g', '', 200, 'gram'],
  ])('separates the amount of %s', (text, ...[foodText, quantity, unit]) => {
    expect(parseFoodQuery(text)).toMatchObject({ foodText, amount: { quantity, unit } });
  });

  it.each([
    'jogurt 2,8',
    '2,8 jogurt',
    'mleko 3.2%',
    '100% sok',
    '7 days',
    '7up',
    '3 u 1',
    'brašno tip 400',
    'pica 4 sira',
    'kocka za supu',
    'lovorov list',
    'red bull',
    '250',
    '0 g sira',
    '1/0 jaja',
  ])('finds no amount in %s', (text) => {
    expect(parseFoodQuery(text)).toEqual({ foodText: text, amount: null });
  });

  it('returns a part of the text and a positive finite quantity for any input', () => {
    const pieces = constantFrom('2', '0', ',', '/', 'x', 'g', 'pola', 'i po', 'sir', ' ', '%');
    assert(
      property(array(pieces), (parts) => {
        const { foodText, amount } = parseFoodQuery(parts.join(''));
        expect(parts.join('')).toContain(foodText);
        expect(amount === null || (amount.quantity > 0 && amount.quantity < Infinity)).toBe(true);
      }),
    );
  });
});
