export { createFoodId, createProductId } from './ids.ts';
export { readPsvFile, type PsvRow } from './psv.ts';
export { inspectCatalog, readCatalog, type Catalog } from './readCatalog.ts';
export { FOOD_COLUMNS, NUTRIENT_COLUMNS, PUBLICATION_COLUMNS } from './columns.ts';
export { formatProblem, RowError, RowProblems, type RowProblem } from './rowProblems.ts';
export { parseSource, type SourceReference, type TableKey } from './sources.ts';
