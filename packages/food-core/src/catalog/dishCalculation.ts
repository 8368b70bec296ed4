import { BOUNDS, isInRange } from '../bounds.ts';
import type { Recipe } from '../food.ts';
import { roundTo } from '../nutrition.ts';
import type { Composition } from './composition.ts';
import { RowError } from './rowProblems.ts';

/** Admits oil, lard, butter, suet and back fat, and excludes meat. */
const MIN_COOKING_FAT_PER_100 = 70;
/** Preserves such as pekmez and ajvar are the most reduced dishes, at about a third. */
const MIN_YIELD = 0.25;

export interface DishLine {
  foodId: string;
  slug: string;
  composition: Composition;
  grams: number;
}

export interface DishDefinition {
  ingredients: DishLine[];
  absorbedFat: DishLine[];
  renderedFat: DishLine[];
  cookedGrams: number;
}

function assertCookingFat({ slug, composition }: DishLine): void {
  if (composition.fatPer100 >= MIN_COOKING_FAT_PER_100) return;
  throw new RowError(
    `absorbed or rendered "${slug}" must have at least ${MIN_COOKING_FAT_PER_100} g of fat per 100 g`,
  );
}

/** Returns one line per food, with absorbed fat added and rendered fat subtracted. */
function calculateRetainedLines(dish: DishDefinition): DishLine[] {
  const lines = new Map<string, DishLine>();
  const addGrams = (line: DishLine, grams: number): void => {
    const previousGrams = lines.get(line.foodId)?.grams ?? 0;
    lines.set(line.foodId, { ...line, grams: roundTo(previousGrams + grams, 1) });
  };
  [...dish.absorbedFat, ...dish.renderedFat].forEach(assertCookingFat);
  for (const line of [...dish.ingredients, ...dish.absorbedFat]) addGrams(line, line.grams);
  for (const line of dish.renderedFat) addGrams(line, -line.grams);

  const { grams: gramsRange, mealItemCount } = BOUNDS;
  const invalidLine = [...lines.values()].find((line) => !isInRange(line.grams, gramsRange));
  if (invalidLine) {
    throw new RowError(
      `${invalidLine.grams} g of "${invalidLine.slug}" remain in the dish, expected ${gramsRange.min} to ${gramsRange.max}`,
    );
  }
  if (!isInRange(lines.size, mealItemCount)) {
    throw new RowError(
      `dish has ${lines.size} ingredients, expected ${mealItemCount.min} to ${mealItemCount.max}`,
    );
  }
  return [...lines.values()];
}

function sumField(lines: DishLine[], field: keyof Composition): number {
  return lines.reduce((total, line) => total + (line.composition[field] * line.grams) / 100, 0);
}

/** Cooking only removes water: water that a dish takes up is listed as an ingredient. */
function assertPlausibleWeight(lines: DishLine[], cookedGrams: number): void {
  const totalGrams = lines.reduce((total, line) => total + line.grams, 0);
  const solidFields = ['proteinPer100', 'carbsPer100', 'fatPer100', 'fibrePer100'] as const;
  const solidGrams = solidFields.reduce((total, field) => total + sumField(lines, field), 0);
  const range = {
    min: roundTo(Math.max(solidGrams, totalGrams * MIN_YIELD), 1),
    max: roundTo(totalGrams, 1),
  };
  if (!isInRange(cookedGrams, range)) {
    throw new RowError(
      `cookedGrams ${cookedGrams} is implausible for the ingredients, expected ${range.min} to ${range.max}`,
    );
  }
}

export function calculateDish(dish: DishDefinition): { composition: Composition; recipe: Recipe } {
  const { cookedGrams } = dish;
  const lines = calculateRetainedLines(dish);
  assertPlausibleWeight(lines, cookedGrams);
  const calculatePer100 = (field: keyof Composition): number =>
    roundTo((sumField(lines, field) * 100) / cookedGrams, 1);
  return {
    composition: {
      kcalPer100: calculatePer100('kcalPer100'),
      proteinPer100: calculatePer100('proteinPer100'),
      carbsPer100: calculatePer100('carbsPer100'),
      fatPer100: calculatePer100('fatPer100'),
      fibrePer100: calculatePer100('fibrePer100'),
      alcoholPer100: calculatePer100('alcoholPer100'),
    },
    recipe: { ingredients: lines.map(({ foodId, grams }) => ({ foodId, grams })), cookedGrams },
  };
}
