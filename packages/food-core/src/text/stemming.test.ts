import { stemmer } from '@orama/stemmers/serbian';
import { normalizeText } from './normalizeText.ts';
import { getNormalizedStems, getPossibleStems } from './stemming.ts';

function haveCommonStem(firstWord, secondWord) {
  const stems = getPossibleStems(normalizeText(firstWord), stemmer);
  return getPossibleStems(normalizeText(secondWord), stemmer).some((stem) => stems.includes(stem));
}

describe('getNormalizedStems', () => {
  it.each([
    ['belog luka', 'beli luk'],
    ['bijelog mlijeka', 'belo mleko'],
    ['badema', 'badem'],
    ['salame', 'salama'],
    ['kuhanih', 'kuvano'],
  ])('gives %s the stems of %s', (inflectedText, baseText) => {
    expect(getNormalizedStems(inflectedText, stemmer)).toEqual(
      getNormalizedStems(baseText, stemmer),
    );
  });
});

describe('getPossibleStems', () => {
  it.each([
    ['jajima', 'jaje'],
    ['jajeta', 'jaje'],
    ['graška', 'grašak'],
    ['višanja', 'višnje'],
    ['orasi', 'orah'],
    ['čvaraka', 'čvarci'],
    ['sokovi', 'sok'],
    ['pirinčem', 'pirinač'],
    ['muslija', 'musli'],
    ['chevapi', 'ćevapi'],
    ['eggs', 'egg'],
    ['strawberries', 'strawberry'],
  ])('relates %s to %s', (inflectedWord, baseWord) => {
    expect(haveCommonStem(inflectedWord, baseWord)).toBe(true);
  });

  it.each([
    ['sir', 'sirovi'],
    ['sir', 'sirće'],
    ['salo', 'salama'],
    ['rak', 'rakija'],
    ['paprika', 'paprikaš'],
    ['pita', 'pitaja'],
  ])('keeps %s apart from %s', (firstWord, secondWord) => {
    expect(haveCommonStem(firstWord, secondWord)).toBe(false);
  });
});
