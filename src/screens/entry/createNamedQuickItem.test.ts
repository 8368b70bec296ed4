import { createNamedQuickItem } from './createNamedQuickItem';

const NUTRITION = { kcal: 300, proteinG: 0, carbsG: 0, fatG: 0 };

it.each([null, '', 'Brzi unos', 'Quick entry'])('translates the default name for %p', (name) => {
  expect(createNamedQuickItem(name, NUTRITION)).toMatchObject({
    name: 'Quick entry',
    nameLocal: 'Brzi unos',
  });
});

it('keeps a typed name in both languages', () => {
  expect(createNamedQuickItem('Kolač', NUTRITION)).toMatchObject({
    name: 'Kolač',
    nameLocal: 'Kolač',
  });
});
