import { openNodeRepositories } from '../../dev/sqlite/openNodeRepositories';

let weights;

beforeEach(async () => {
  ({ weights } = await openNodeRepositories(() => new Date(2027, 0, 10, 12)));
  await weights.saveWeight({ date: '2027-01-10', kg: 80 });
});

it('keeps one weight a day', async () => {
  await weights.saveWeight({ date: '2027-01-10', kg: 79.5 });

  expect(await weights.getWeights()).toMatchObject([{ kg: 79.5 }]);
});

it('moves a weight to another day', async () => {
  await weights.saveWeight({ date: '2027-01-09', kg: 80 }, '2027-01-10');

  expect(await weights.getWeights()).toMatchObject([{ date: '2027-01-09' }]);
});
