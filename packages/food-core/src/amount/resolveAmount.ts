import { BOUNDS } from '../bounds.ts';
import type { Amount, Food, Portion, PortionUnit } from '../food.ts';
import { roundTo } from '../nutrition.ts';
import { normalizeText } from '../text/normalizeText.ts';
import { type AmountSize, UNIT_WORDS } from './amountVocabulary.ts';
import type { ParsedAmount } from './readAmount.ts';

export interface ConvertedAmount extends Amount {
  /** True when the food lacks the portion, and a similar one or a typical weight was used. */
  isApproximate: boolean;
}

type PortionedFood = Pick<Food, 'portions'>;

/** In the order in which a food's portions are trusted for its density. */
const UNIT_MILLILITERS: Partial<Record<PortionUnit, number>> = {
  deciliter: 100,
  tablespoon: 15,
  teaspoon: 5,
  cup: 240,
  glass: 200,
  ladle: 125,
  shot: 40,
};
const LABEL_MILLILITERS = new Map<string | null, number>([
  ['soljica', 100],
  ['krigla', 500],
]);

/** Portions that stand in for a missing one, best first. */
const SUBSTITUTE_UNITS: Partial<Record<PortionUnit, PortionUnit[]>> = {
  piece: ['slice', 'head', 'cube', 'clove', 'stalk', 'leaf', 'serving', 'pack'],
  slice: ['clove', 'piece', 'serving', 'cube'],
  serving: ['plate', 'bowl'],
  plate: ['bowl', 'serving'],
  bowl: ['plate', 'serving'],
  bottle: ['can'],
  can: ['bottle', 'pack', 'jar'],
  jar: ['can', 'pack'],
  pack: ['can', 'jar', 'bottle', 'piece', 'glass'],
  head: ['piece'],
  stalk: ['piece'],
  leaf: ['slice'],
  clove: ['piece'],
  scoop: ['piece'],
};

/** Model-written weights for a food that has neither the portion nor a substitute. */
const TYPICAL_GRAMS: Partial<Record<PortionUnit, number>> = {
  ...{ slice: 30, plate: 300, bowl: 250, bottle: 500, can: 330, jar: 350, handful: 30, scoop: 30 },
  ...{ cube: 20, clove: 4, head: 500, leaf: 10, bunch: 100, stalk: 40, pinch: 1 },
};

const SIZE_FACTORS: Record<AmountSize, number> = { small: 0.75, large: 1.3 };
const SIZE_LABEL_PATTERNS: Record<AmountSize, RegExp> = {
  small: /^(?:mal|manj)[ai] /,
  large: /^(?:velik|vec)[ai] /,
};
const FRACTION_LABELS = new Map([
  [1 / 2, 'polovina'],
  [1 / 4, 'cetvrtina'],
  [1 / 8, 'osmina'],
]);
/** A bare number from here up is grams ("200 piletine"), unless the pieces are small ("30 badema"). */
const MIN_BARE_GRAMS = 25;
const MAX_SMALL_PIECE_GRAMS = 10;
/** A slice of a food whose piece is heavier than this is not the whole piece. */
const MAX_SLICE_GRAMS = 260;

function getLabelWord(portion: Portion): string {
  return normalizeText(portion.labelLocal).split(' ')[0] ?? '';
}

function hasLabel(portion: Portion, label: string | null): boolean {
  return getLabelWord(portion) === label;
}

/** A user's own portion is a serving, but its label can name a unit: "kašika". */
function hasUnit(portion: Portion, unit: PortionUnit): boolean {
  if (portion.unit === unit) return true;
  return portion.unit === 'serving' && UNIT_WORDS.get(getLabelWord(portion))?.unit === unit;
}

function getPortionSize(portion: Portion): AmountSize | null {
  const label = normalizeText(portion.labelLocal);
  if (SIZE_LABEL_PATTERNS.small.test(label)) return 'small';
  return SIZE_LABEL_PATTERNS.large.test(label) ? 'large' : null;
}

function findPortion(food: PortionedFood, unit: PortionUnit): Portion | undefined {
  const portions = food.portions.filter((portion) => hasUnit(portion, unit));
  return portions.find((portion) => getPortionSize(portion) === null) ?? portions[0];
}

function multiplyPortion(portion: Portion, amount: ParsedAmount, food: PortionedFood): Amount {
  if (amount.size === null) return { grams: portion.grams * amount.quantity, portion };
  const sizedPortion = food.portions.find(
    (candidate) => candidate.unit === portion.unit && getPortionSize(candidate) === amount.size,
  );
  if (sizedPortion) return { grams: sizedPortion.grams * amount.quantity, portion: sizedPortion };
  return { grams: portion.grams * amount.quantity * SIZE_FACTORS[amount.size], portion: null };
}

function getPortionMilliliters(portion: Portion): number | undefined {
  return LABEL_MILLILITERS.get(getLabelWord(portion)) ?? UNIT_MILLILITERS[portion.unit];
}

function convertVolume(milliliters: number, food: PortionedFood): ConvertedAmount {
  const portion = Object.keys(UNIT_MILLILITERS)
    .map((unit) => food.portions.find((candidate) => candidate.unit === unit))
    .find((candidate) => candidate !== undefined);
  const density = portion ? portion.grams / (getPortionMilliliters(portion) ?? portion.grams) : 1;
  const isLiquid = portion?.unit === 'deciliter';
  return {
    grams: milliliters * density,
    portion: isLiquid ? portion : null,
    isApproximate: !isLiquid,
  };
}

/** Scales the nearest serving that is labelled with a count, such as "10 ćevapa". */
function convertCountedServing(quantity: number, food: PortionedFood): ConvertedAmount | null {
  const [nearest] = food.portions
    .map((portion) => ({ portion, count: Number.parseInt(portion.labelLocal, 10) }))
    .filter(
      ({ portion, count }) => portion.unit === 'serving' && count > 0 && count < MIN_BARE_GRAMS,
    )
    .sort((first, second) => Math.abs(first.count - quantity) - Math.abs(second.count - quantity));
  if (nearest === undefined || quantity >= MIN_BARE_GRAMS) return null;
  const { portion, count } = nearest;
  return { grams: (portion.grams * quantity) / count, portion, isApproximate: count !== quantity };
}

function convertCount(amount: ParsedAmount, food: PortionedFood): ConvertedAmount | null {
  const { quantity } = amount;
  const fractionLabel = FRACTION_LABELS.get(quantity) ?? null;
  const fractionPortion = food.portions.find((portion) => hasLabel(portion, fractionLabel));
  if (fractionPortion) {
    return { grams: fractionPortion.grams, portion: fractionPortion, isApproximate: false };
  }

  const wholeBar = food.portions.find((portion) => hasLabel(portion, 'tabla'));
  const piece = wholeBar ?? findPortion(food, 'piece') ?? findPortion(food, 'head');
  const countedAmount = piece || quantity <= 2 ? null : convertCountedServing(quantity, food);
  if (countedAmount) return countedAmount;
  if (quantity >= MIN_BARE_GRAMS && (piece?.grams ?? Infinity) > MAX_SMALL_PIECE_GRAMS) {
    return { grams: quantity, portion: null, isApproximate: true };
  }
  const quarter = food.portions.find((portion) => hasLabel(portion, 'cetvrtina'));
  if (quantity < 1 && quarter) {
    return { grams: quarter.grams * 4 * quantity, portion: quarter, isApproximate: false };
  }
  // "Pola hleba" is half a loaf, but "2 hleba" in a diary is two slices.
  const isLoafCount = piece !== undefined && hasLabel(piece, 'vekna') && quantity >= 1;
  const whole = quantity < 1 ? (piece ?? findPortion(food, 'pack')) : piece;
  const portion = (isLoafCount ? undefined : whole) ?? food.portions[0];
  return portion ? { ...multiplyPortion(portion, amount, food), isApproximate: false } : null;
}

function findExactPortion(
  unit: PortionUnit,
  label: string | null,
  food: PortionedFood,
): Portion | undefined {
  const [usualPortion] = food.portions;
  const labeledPortion = food.portions.find((portion) => hasLabel(portion, label));
  if (labeledPortion) return labeledPortion;
  // "Komad hleba" and "komad torte" are slices.
  if (unit === 'piece' && label === null && usualPortion?.unit === 'slice') return usualPortion;
  // A "čašica" of yogurt or sour cream is its tub, not a shot glass.
  const isTub = unit === 'shot' && findPortion(food, 'tablespoon') && !findPortion(food, 'shot');
  if (isTub) return findPortion(food, 'glass');
  const portion = findPortion(food, unit);
  const milliliters = LABEL_MILLILITERS.get(label) ?? UNIT_MILLILITERS[unit];
  const isOtherVessel = portion?.unit === unit && getPortionMilliliters(portion) !== milliliters;
  // A "šolja" of coffee is the food's own "šoljica", but a "šoljica" of milk is not its "šolja".
  return isOtherVessel && portion !== usualPortion ? undefined : portion;
}

function convertHouseholdUnit(
  amount: ParsedAmount,
  unit: PortionUnit,
  food: PortionedFood,
): ConvertedAmount | null {
  const portion = findExactPortion(unit, amount.portionLabel, food);
  if (portion) return { ...multiplyPortion(portion, amount, food), isApproximate: false };

  const count = amount.quantity * (amount.size === null ? 1 : SIZE_FACTORS[amount.size]);
  const milliliters = LABEL_MILLILITERS.get(amount.portionLabel) ?? UNIT_MILLILITERS[unit];
  if (milliliters !== undefined) return convertVolume(milliliters * count, food);

  const substitute = (SUBSTITUTE_UNITS[unit] ?? [])
    .map((substituteUnit) => findPortion(food, substituteUnit))
    .find((candidate) => candidate && (unit !== 'slice' || candidate.grams <= MAX_SLICE_GRAMS));
  const typicalGrams = TYPICAL_GRAMS[unit];
  if (!substitute && typicalGrams !== undefined) {
    return { grams: typicalGrams * count, portion: null, isApproximate: true };
  }
  const fallback = substitute ?? food.portions[0];
  return fallback ? { ...multiplyPortion(fallback, amount, food), isApproximate: true } : null;
}

/** Converts `amount` to grams without applying bounds. Returns null when no portion is usable. */
export function convertAmount(amount: ParsedAmount, food: PortionedFood): ConvertedAmount | null {
  if (amount.unit === 'gram')
    return { grams: amount.quantity, portion: null, isApproximate: false };
  if (amount.unit === 'milliliter') return convertVolume(amount.quantity, food);
  if (amount.unit === null) return convertCount(amount, food);
  return convertHouseholdUnit(amount, amount.unit, food);
}

/** Returns null when `food` has no usable portion, or the weight is above the bound for an entry. */
export function resolveAmount(amount: ParsedAmount, food: PortionedFood): Amount | null {
  const converted = convertAmount(amount, food);
  if (converted === null || converted.grams > BOUNDS.grams.max) return null;
  const grams = Math.max(BOUNDS.grams.min, roundTo(converted.grams, 1));
  return { grams, portion: converted.portion };
}
