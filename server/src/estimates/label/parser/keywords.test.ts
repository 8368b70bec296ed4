import { describe, expect, it } from 'vitest';
import { findKeywords } from './keywords.js';

describe('findKeywords', () => {
  it.each([
    ['Energetska vrednost', 'energy'],
    ['MASTI', 'fat'],
    ['Maščobe', 'fat'],
    ['Ugljenihidrati', 'carbs'],
    ['Uglleni hidrat', 'carbs'],
    ['Bjelančevine', 'protein'],
    ['Беланчевине', 'protein'],
    ['od kojih šećeri', 'sugars'],
    ['od tega nasičene maščobe', 'saturates'],
    ['од кои заситени масти', 'saturates'],
    ['mononezasićene masne kiseline', 'other'],
    ['So', 'salt'],
    ['MacTH', 'fat'],
    ['yrbeHN XWApaTn', 'carbs'],
    ['npOTeNHN', 'protein'],
  ])('finds that "%s" starts with %s', (text, kind) => {
    expect(findKeywords(text)[0]?.kind).toBe(kind);
  });

  it.each(['sojin lecitin', 'Najbolje upotrebiti do', 'Plastična ambalaža', ''])(
    'finds no row name in "%s"',
    (text) => {
      expect(findKeywords(text)).toEqual([]);
    },
  );
});
