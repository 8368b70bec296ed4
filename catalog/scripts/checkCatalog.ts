import { formatProblem, inspectCatalog } from '@tanjir/food-core/catalog';

const { catalog, problems } = inspectCatalog(process.argv[2] ?? 'catalog');
const dishCount = catalog.foods.filter((food) => food.isRecipe).length;

for (const problem of problems) console.error(formatProblem(problem));
console.log(
  [
    `${catalog.foods.length - dishCount} generic foods`,
    `${dishCount} dishes`,
    `${catalog.products.length} products`,
    `${problems.length} problems`,
  ].join(', '),
);
process.exitCode = problems.length === 0 ? 0 : 1;
