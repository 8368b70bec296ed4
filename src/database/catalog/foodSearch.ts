import { stemmer } from '@orama/stemmers/serbian';
import {
  BOUNDS,
  createMemoryIndex,
  createQuery,
  createTermProbes,
  type Food,
  getLookupKeys,
  getTypedWords,
  type MemoryIndex,
  parseFoodQuery,
  rankDocuments,
  type SearchDocument,
} from '@tanjir/food-core';
import type { SqlConnection } from '@/database/sqlConnection';
import { findCandidates, findTermEntries } from './catalogIndex';
import { getFoods } from './foodRecords';

export interface SearchRequest {
  /** The search field's text. An amount in it is ignored. */
  text: string;
  /** Custom foods and cached products. Their index is kept for as long as the array is the same. */
  ownFoods: readonly Food[];
  /** Times that each food ID was logged recently. */
  useCounts: ReadonlyMap<string, number>;
  limit: number;
}

interface OwnFoodIndex extends MemoryIndex {
  barcodes: ReadonlySet<string | null>;
}

/** Candidates beyond the limit, since preselection only approximates the final order. */
const EXTRA_CANDIDATE_COUNT = 30;

const indexByOwnFoods = new WeakMap<readonly Food[], OwnFoodIndex>();

function getOwnFoodIndex(ownFoods: readonly Food[]): OwnFoodIndex {
  const index = indexByOwnFoods.get(ownFoods) ?? {
    ...createMemoryIndex(ownFoods, stemmer),
    barcodes: new Set(ownFoods.flatMap((food) => food.barcode ?? [])),
  };
  indexByOwnFoods.set(ownFoods, index);
  return index;
}

/** Package sizes of one product share a name and brand; only the best-ranked one is listed. */
function removeRepeatedProducts(
  documents: SearchDocument[],
  ownIndex: MemoryIndex,
): SearchDocument[] {
  const productNames = new Set<string>();
  return documents.filter(({ foodId, barcode, phrases, brandTerms }) => {
    if (barcode === null || ownIndex.foodsById.get(foodId)?.source === 'custom') return true;
    const productName = `${phrases[0]?.terms.join(' ')}|${brandTerms.join(' ')}`;
    const isRepeated = productNames.has(productName);
    productNames.add(productName);
    return !isRepeated;
  });
}

/** Runs three statements: the term dictionary, the candidates and the records of the results. */
export async function searchFoods(
  connection: SqlConnection,
  { text, ownFoods, useCounts, limit }: SearchRequest,
): Promise<Food[]> {
  const { foodText } = parseFoodQuery(text.slice(0, BOUNDS.searchTextLength.max));
  const typedWords = getTypedWords(foodText, { stemmer, isPrefixAllowed: true });
  if (typedWords.length === 0) return [];

  const ownIndex = getOwnFoodIndex(ownFoods);
  const keys = getLookupKeys(typedWords);
  const catalogEntries = await findTermEntries(connection, keys);
  const query = createQuery(typedWords, [...catalogEntries, ...ownIndex.findTermEntries(keys)]);

  const probes = createTermProbes(query);
  const request = { probes, useCounts, limit: limit + EXTRA_CANDIDATE_COUNT };
  const catalogDocuments = (await findCandidates(connection, request)).filter(
    (document) =>
      !ownIndex.barcodes.has(document.barcode) && !ownIndex.foodsById.has(document.foodId),
  );
  const candidates = [...ownIndex.findCandidates(request), ...catalogDocuments];
  const rankedDocuments = rankDocuments(query, candidates, useCounts).map((food) => food.document);
  const ids = removeRepeatedProducts(rankedDocuments, ownIndex)
    .slice(0, limit)
    .map((document) => document.foodId);

  const catalogFoods = await getFoods(connection, ids);
  const catalogFoodsById = new Map(catalogFoods.map((food) => [food.id, food]));
  return ids.flatMap((id) => ownIndex.foodsById.get(id) ?? catalogFoodsById.get(id) ?? []);
}
