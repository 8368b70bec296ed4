import { normalizeBarcode, normalizeText } from '@tanjir/food-core';
import type { Schemas } from '@/services/api/types';
import { HttpError, type Router } from './http';

const SEARCH_RESULT_LIMIT = 20;

export interface Foods {
  addProducts: (products: Schemas['Food'][]) => void;
}

export function createFoods(router: Router): Foods {
  const products: Schemas['Food'][] = [];

  router.addRoute('GET /foods/barcode/:code', ({ params }) => {
    const barcode = normalizeBarcode(params.code ?? '');
    if (!barcode) throw new HttpError(422, 'validation_failed', { code: 'invalid' });
    const product = products.find((candidate) => candidate.barcode === barcode);
    if (!product) throw new HttpError(404, 'not_found');
    return product;
  });

  router.addRoute('GET /foods/search', ({ query }) => {
    if (!query.q) throw new HttpError(422, 'validation_failed', { q: 'required' });
    const words = normalizeText(query.q).split(' ');
    return products
      .filter(({ nameLocal, brand }) => {
        const productText = normalizeText(`${nameLocal} ${brand ?? ''}`);
        return words.every((word) => productText.includes(word));
      })
      .slice(0, SEARCH_RESULT_LIMIT);
  });

  return { addProducts: (newProducts) => void products.push(...newProducts) };
}
