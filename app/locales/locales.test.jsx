import i18next from '.';

const placeholders = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [`${prefix}${key} ${(text.match(/{{.+?}}/g) ?? []).sort()}`]
      : placeholders(text, `${prefix}${key}.`),
  );

test('Spanish has every English text, with the same placeholders', () => {
  const of = language =>
    placeholders(i18next.getDataByLanguage(language)).sort();
  expect(of('es')).toEqual(of('en'));
});
