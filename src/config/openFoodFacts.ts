export const OPEN_FOOD_FACTS = {
  name: 'Open Food Facts',
  url: 'https://world.openfoodfacts.org',
  licence: { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
};
