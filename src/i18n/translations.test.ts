import { getLanguageForDevice } from './languages';
import { en } from './locales/en';
import { sr } from './locales/sr';

function flattenTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${path}/${key}`));
}

function listKeysWithParameters(translations) {
  return flattenTexts(translations)
    .filter(([key]) => !key.endsWith('_few'))
    .map(([key, text]) => [key, ...new Set(text.match(/{{\w+}}/g)?.sort())].join(' '))
    .sort();
}

it('has the same keys and parameters in both languages', () => {
  expect(listKeysWithParameters(sr)).toEqual(listKeysWithParameters(en));
});

it('has the third Serbian form for every plural', () => {
  const keys = flattenTexts(sr).map(([key]) => key);
  const pluralKeys = keys.filter((key) => key.endsWith('_one'));

  expect(keys).toEqual(expect.arrayContaining(pluralKeys.map((key) => key.replace(/one$/, 'few'))));
});

it('chooses Serbian plurals on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const t = jest.requireActual('./index').i18n.getFixedT('sr');

      const texts = [21, 22, 25].map((count) => t('common.itemCount', { count }));

      expect(texts).toEqual(['21 stavka', '22 stavke', '25 stavki']);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

it.each([
  ['hr', 'sr'],
  ['mk', 'sr'],
  ['de', 'en'],
  [null, 'en'],
])('shows a device set to %s the language %s', (languageCode, expectedLanguage) => {
  expect(getLanguageForDevice(languageCode)).toBe(expectedLanguage);
});
