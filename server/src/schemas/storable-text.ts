import { BOUNDS } from '@tanjir/food-core';

/** Cutting text at a length limit can leave half of an emoji, which jsonb cannot store. */
export function removeUnpairedSurrogates(text: string): string {
  return text.replace(/\p{Surrogate}/gu, '');
}

export function truncateName(text: string): string {
  return removeUnpairedSurrogates(text.slice(0, BOUNDS.nameLength.max)).trimEnd();
}
