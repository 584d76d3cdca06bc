/** Compares two lists of numbers to `digits` decimals. */
export function expectClose(actual, expected, digits = 4) {
  expect(actual).toEqual(expected.map(value => expect.closeTo(value, digits)));
}
