import { type Food, getNormalizedWords, type PortionUnit } from '@tanjir/food-core';
import {
  findRecipeShare,
  type FoodMatch,
  type FoodMatcher,
  isPackagedProduct,
  type MatchResult,
} from './food-matcher.js';
import type { FoodPhrase } from './food-phrases.js';
import type { WrittenAmount } from './mentions.js';

const MAX_DISH_SCORE_GAP = 30;
const SPOON_UNITS: readonly PortionUnit[] = ['tablespoon', 'teaspoon'];

function hasPortion(food: Food, units: readonly PortionUnit[]): boolean {
  return food.portions.some(({ unit }) => units.includes(unit));
}

/** A plate or ladle of "boranija" is the cooked dish, not the vegetable. */
function findDish(match: FoodMatch, { plausibleMatches }: MatchResult): Food | undefined {
  return [match, ...plausibleMatches].find(
    ({ food, score }) =>
      hasPortion(food, ['plate', 'ladle']) && match.score - score <= MAX_DISH_SCORE_GAP,
  )?.food;
}

/** A can of "grašak" is "Grašak, iz konzerve". */
function findCannedFood(match: FoodMatch, { rankedFoods }: MatchResult): Food | undefined {
  const [firstWord] = getNormalizedWords(match.food.nameLocal);
  return [match.food, ...rankedFoods].find(
    (food) =>
      hasPortion(food, ['can']) &&
      !isPackagedProduct(food) &&
      getNormalizedWords(food.nameLocal)[0] === firstWord,
  );
}

/** "Griz" and "kakao" name both a dish and its dry ingredient, which is what people spoon or weigh. */
function findDryIngredient(
  match: FoodMatch,
  { foodsWithEveryWord }: MatchResult,
): Food | undefined {
  if (hasPortion(match.food, SPOON_UNITS)) return undefined;
  return foodsWithEveryWord.find(
    (food) =>
      findRecipeShare(match.food, food) !== null &&
      SPOON_UNITS.some((unit) => food.portions[0]?.unit === unit),
  );
}

/** Returns the food of `phrase`, refined by what its amount says about it. */
export function selectFood(
  phrase: FoodPhrase,
  amounts: readonly WrittenAmount[],
  matchFood: FoodMatcher,
): Food | null {
  const { match, words } = phrase;
  const [writtenAmount] = amounts;
  if (match === null || writtenAmount === undefined) return match?.food ?? null;
  const { amount, ingredientWords } = writtenAmount;
  if (ingredientWords !== null) {
    // "Sok od 2 limuna" is "Sok od limuna".
    const namedMatch = matchFood([...words, ...ingredientWords]).completeMatch;
    return namedMatch?.nameCoverage === 1 && !isPackagedProduct(namedMatch.food)
      ? namedMatch.food
      : match.food;
  }
  if (amount.unit === 'can') return findCannedFood(match, matchFood(words)) ?? match.food;
  if (amount.unit === 'gram' || SPOON_UNITS.some((unit) => unit === amount.unit)) {
    return findDryIngredient(match, matchFood(words)) ?? match.food;
  }
  const isDishUnit = amount.unit === 'plate' || amount.unit === 'ladle';
  return (isDishUnit ? findDish(match, matchFood(words)) : undefined) ?? match.food;
}
