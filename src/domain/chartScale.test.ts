import { calculateTicks } from './chartScale';

it.each([
  [
    [0, 2700, 500],
    [0, 1000, 2000, 3000],
  ],
  [
    [0, 0, 500],
    [0, 500],
  ],
  [
    [79.4, 80.2, 0.5],
    [79, 79.5, 80, 80.5],
  ],
  [
    [80, 80, 0.5],
    [80, 80.5],
  ],
])('encloses %j in round values', (parameters, expectedTicks) => {
  expect(calculateTicks(...parameters)).toEqual(expectedTicks);
});
