const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

let intl;

beforeAll(() => {
  Object.getOwnPropertyNames(Intl)
    .filter(name => !HERMES_INTL_MEMBERS.includes(name))
    .forEach(name => delete Intl[name]);
  require('./polyfills');
  const {LOCALE} = require('../helpers/locale');
  intl = require('react-intl').createIntl({
    locale: LOCALE,
    defaultLocale: LOCALE,
    onError(error) {
      throw error;
    },
  });
});

test.each([
  [1, '1 take'],
  [2, '2 takes'],
  [1200, '1,200 takes'],
])('formats a plural of %d with the Intl of Hermes', (count, expectedText) => {
  const defaultMessage = '{count, plural, one {# take} other {# takes}}';
  expect(intl.formatMessage({id: 'takes', defaultMessage}, {count})).toBe(
    expectedText,
  );
});

test('formats a number argument with the Intl of Hermes', () => {
  const message = {id: 'size', defaultMessage: '{size, number}'};
  expect(intl.formatMessage(message, {size: 65536})).toBe('65,536');
});
