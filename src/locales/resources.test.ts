import { type Language, LANGUAGES } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: object | string, key: string): [string, string][] {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

function getMessages(language: Language) {
  return new Map(flattenMessages(resources[language], ''));
}

function getPlaceholders(message = '') {
  return [...new Set(message.match(/{{.+?}}/g))].sort();
}

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('%s', language => {
  const messages = getMessages(language);

  test('has exactly the English keys, each with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('uses the placeholders of the English messages', () => {
    const mismatchedKeys = [...messages]
      .filter(([key, message]) => {
        const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
        return getPlaceholders(message).join() !== getPlaceholders(englishMessage).join();
      })
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
