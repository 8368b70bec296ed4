import { deriveRecordId, type RecordWrite } from '@/database/recordStore';
import { createFoodItem } from '@/domain/foodItem';
import type { FoodItem, SavedMealData } from '@/domain/records';
import { createCatalogItem, getCatalogFood } from './sampleCatalog';

const CREATED_AT = '2020-01-01T00:00:00.000Z';

export function createWeighedItem(slug: string, grams: number): FoodItem {
  return createFoodItem(getCatalogFood(slug), { grams, portion: null });
}

export function createMealRecord(
  userId: string,
  meal: Pick<SavedMealData, 'name' | 'items'> & Partial<SavedMealData>,
): RecordWrite {
  const data = { servings: 1, cookedGrams: null, createdAt: CREATED_AT, ...meal };
  return { type: 'savedMeal', id: deriveRecordId(userId, 'savedMeal', meal.name), data };
}

export function createSampleMeals(userId: string): RecordWrite[] {
  return [
    {
      name: 'Doručak pred trening',
      items: ['ovsena-kasa-sa-mlekom', 'banana', 'badem'].map((slug) => createCatalogItem(slug)),
    },
    {
      name: 'Petak u kafani',
      items: ['cevapi', 'kajmak-mladi', 'sopska-salata', 'pivo'].map((slug) =>
        createCatalogItem(slug),
      ),
    },
    {
      name: 'Mamin pasulj',
      servings: 6,
      cookedGrams: 2400,
      items: [
        createWeighedItem('pasulj-beli-suvi', 500),
        createWeighedItem('kobasica-dimljena', 300),
        createWeighedItem('crni-luk', 200),
        createWeighedItem('sargarepa', 150),
        createWeighedItem('suncokretovo-ulje', 40),
      ],
    },
  ].map((meal) => createMealRecord(userId, meal));
}
