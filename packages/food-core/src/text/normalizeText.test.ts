import { normalizeText } from './normalizeText.ts';

describe('normalizeText', () => {
  it.each([
    ['Ćevapčići', 'cevapcici'],
    ['ЋЕВАПИ', 'cevapi'],
    ['Љутеница', 'ljutenica'],
    ['Џем', 'dzem'],
    ['ќофте ѓеврек', 'cofte devrek'],
    ['Crème brûlée', 'creme brulee'],
    ['C\u030cvarci', 'cvarci'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each(['Đuveč', 'djuvec', 'duvec', 'Ђувеч'])(
    'gives %s the shared form of đ, dj and d',
    (text) => {
      expect(normalizeText(text)).toBe('duvec');
    },
  );

  it.each([
    ['Jogurt 2,8%', 'jogurt 2.8'],
    ['Jaje,  kuvano', 'jaje kuvano'],
    ["Kellogg's", 'kelloggs'],
    ['M&M', 'mm'],
    ['200g', '200 g'],
    ['% _ \\ "', ''],
  ])('reduces the symbols of %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});
