import type { Nutrition } from '@tanjir/food-core';
import { createQuickItem } from '@/domain/foodItem';
import type { FoodItem } from '@/domain/records';
import { i18n } from '@/i18n';

/** With a blank or default `name`, the item gets the default name of each language. */
export function createNamedQuickItem(name: string | null, nutrition: Nutrition): FoodItem {
  const defaultNames = {
    name: i18n.t('addFood.quickEntry', { lng: 'en' }),
    nameLocal: i18n.t('addFood.quickEntry', { lng: 'sr' }),
  };
  if (name && !Object.values(defaultNames).includes(name)) return createQuickItem(name, nutrition);
  return { ...createQuickItem('', nutrition), ...defaultNames };
}
