import { FOOD_CLASSES, NON_FOOD_CLASS, OTHER_FOOD_CLASS } from './photo-classes.js';

const CANDIDATE_COUNT = 5;
// These four values were chosen on the tuning photos and hold only for the scale of the
// scores that train:photo produces. Check them with evaluate:photo after retraining.
const NON_FOOD_THRESHOLD = 0.28;
const SOFTMAX_SCALE = 15;
const HIGH_PROBABILITY = 0.7;
const MEDIUM_PROBABILITY = 0.4;

interface PhotoCandidate {
  foodSlug: string;
  sideFoodSlugs: string[];
  probability: number;
}

export interface PhotoClassification {
  isFood: boolean;
  confidence: 'low' | 'medium' | 'high';
  /** Best first. */
  candidates: PhotoCandidate[];
}

interface RankedClass {
  className: string;
  probability: number;
}

function rankFoodClasses(scores: ReadonlyMap<string, number>): RankedClass[] {
  const exponentials = [...scores]
    .filter(([className]) => className !== NON_FOOD_CLASS)
    .map(([className, score]) => ({ className, value: Math.exp(SOFTMAX_SCALE * score) }));
  const total = exponentials.reduce((sum, { value }) => sum + value, 0);
  return exponentials
    .map(({ className, value }) => ({ className, probability: value / total }))
    .sort((first, second) => second.probability - first.probability);
}

function getConfidence(bestClass: RankedClass | undefined): PhotoClassification['confidence'] {
  if (!bestClass || bestClass.className === OTHER_FOOD_CLASS) return 'low';
  if (bestClass.probability < MEDIUM_PROBABILITY) return 'low';
  // Produce photos come from two sources only, and a high probability on an unseen source is
  // right about as often as a medium one for dishes.
  const isProduce = FOOD_CLASSES.get(bestClass.className)?.category === 'produce';
  return bestClass.probability < HIGH_PROBABILITY || isProduce ? 'medium' : 'high';
}

export function interpretScores(scores: ReadonlyMap<string, number>): PhotoClassification {
  const rankedClasses = rankFoodClasses(scores);
  const candidates = rankedClasses.flatMap(({ className, probability }) => {
    const foodClass = FOOD_CLASSES.get(className);
    if (!foodClass) return [];
    return { foodSlug: foodClass.foodSlug, sideFoodSlugs: foodClass.sideFoodSlugs, probability };
  });
  return {
    isFood: (scores.get(NON_FOOD_CLASS) ?? 0) < NON_FOOD_THRESHOLD,
    confidence: getConfidence(rankedClasses[0]),
    candidates: candidates.slice(0, CANDIDATE_COUNT),
  };
}
