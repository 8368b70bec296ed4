import type { CatalogFood, Food } from '../food.ts';
import { getNormalizedWords, isNumberWord } from '../text/normalizeText.ts';
import {
  CONJUNCTIONS,
  extendsNegation,
  isDescriptor,
  isFunctionWord,
  NEGATIONS,
} from '../text/wordClasses.ts';

/**
 * In "Pita sa sirom, domaća, bez jaja", pita is the head, sirom a complement, domaća a detail and
 * jaja negated. In "Jaje, kuvano", kuvano is a qualifier.
 */
export type TermRole = 'head' | 'complement' | 'qualifier' | 'detail' | 'negated';

export type PhraseKind = 'local' | 'english' | 'alias';

/** One name of a food. `roles` is parallel to `terms`. */
export interface Phrase {
  kind: PhraseKind;
  terms: string[];
  roles: TermRole[];
}

/** Everything that ranking reads about a food. */
export interface SearchDocument {
  foodId: string;
  barcode: string | null;
  /** Score points that do not depend on the query. */
  prior: number;
  /** The Serbian name is first. */
  phrases: Phrase[];
  brandTerms: string[];
}

const POINTS_PER_POPULARITY = 0.3;
const PRIORS = { plainFood: 2, dish: 0, product: -6, cachedProduct: 6, customFood: 36 };
/** A comma between digits is a decimal separator. */
const CLAUSE_SEPARATOR_PATTERN = /,(?!\d)|\(/;

function createPhrase(name: string, kind: PhraseKind): Phrase {
  const phrase: Phrase = { kind, terms: [], roles: [] };
  name.split(CLAUSE_SEPARATOR_PATTERN).forEach((clause, clauseIndex) => {
    let role: TermRole = clauseIndex === 0 ? 'head' : 'qualifier';
    let isNegated = false;
    for (const word of getNormalizedWords(clause)) {
      const isFirstWord = clauseIndex === 0 && phrase.terms.length === 0;
      if (isFunctionWord(word) && !isFirstWord) {
        isNegated = NEGATIONS.has(word);
        if (role === 'head' && !CONJUNCTIONS.has(word)) role = 'complement';
        continue;
      }
      const isDetail =
        (isNumberWord(word) && !isFirstWord) || (role === 'qualifier' && isDescriptor(word));
      const wordRole = isDetail ? 'detail' : role;
      phrase.terms.push(word);
      phrase.roles.push(isNegated ? 'negated' : wordRole);
      isNegated &&= extendsNegation(word);
    }
  });
  return phrase;
}

function calculatePrior(food: Food | CatalogFood): number {
  if (!('popularity' in food)) {
    return food.source === 'custom' ? PRIORS.customFood : PRIORS.cachedProduct;
  }
  const genericPrior = food.isRecipe ? PRIORS.dish : PRIORS.plainFood;
  const kindPrior = food.barcode === null ? genericPrior : PRIORS.product;
  return kindPrior + food.popularity * POINTS_PER_POPULARITY;
}

export function createSearchDocument(food: Food | CatalogFood): SearchDocument {
  const aliases = 'aliases' in food ? food.aliases : [];
  const englishNames = food.name === food.nameLocal ? [] : [food.name];
  return {
    foodId: food.id,
    barcode: food.barcode,
    prior: calculatePrior(food),
    phrases: [
      createPhrase(food.nameLocal, 'local'),
      ...englishNames.map((name) => createPhrase(name, 'english')),
      ...aliases.map((alias) => createPhrase(alias, 'alias')),
    ],
    brandTerms: getNormalizedWords(food.brand ?? ''),
  };
}
