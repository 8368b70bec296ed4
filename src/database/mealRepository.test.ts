import { openNodeRepositories } from '../../dev/sqlite/openNodeRepositories';
import { buildItem } from '../../dev/testing/itemFactories';
import { loadProgress } from './screenData';

const TODAY = '2027-01-10';

let repositories;
let meal;

beforeEach(async () => {
  repositories = await openNodeRepositories(() => new Date(2027, 0, 10, 12));
  const items = [buildItem({ proteinPer100: 20 }), buildItem({ proteinPer100: 10 })];
  await repositories.meals.saveMeal({ name: 'Ručak', servings: 1, cookedGrams: null, items });
  [meal] = await repositories.meals.getMeals();
  const loggedItems = meal.items.map((item) => ({ ...item, inputMethod: 'meal' }));
  await repositories.diary.addEntries({ date: TODAY, slot: 'lunch', items: loggedItems });
});

it("counts a logged meal's macros in Progress", async () => {
  const { intake } = await loadProgress(repositories, TODAY, 7);

  expect(intake.average.proteinG).toBe(30);
});

it('leaves past entries unchanged when the meal is edited', async () => {
  const entries = await repositories.diary.getEntries(TODAY);

  await repositories.meals.saveMeal({ ...meal, items: [buildItem({ proteinPer100: 50 })] });

  expect(await repositories.diary.getEntries(TODAY)).toEqual(entries);
});

it('edits a meal in place', async () => {
  await repositories.meals.saveMeal({ ...meal, name: 'Večera' });

  expect(await repositories.meals.getMeals()).toMatchObject([{ id: meal.id, name: 'Večera' }]);
});
