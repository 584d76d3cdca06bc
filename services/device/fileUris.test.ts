import {convertPathToUri, convertUriToPath} from './fileUris';

const path = '/My Phone/100% #1?.mov';
const uri = 'file:///My%20Phone/100%25%20%231%3F.mov';

test('escapes the reserved characters of a path', () => {
  expect(convertPathToUri(path)).toBe(uri);
});

test('restores the path from a URI', () => {
  expect(convertUriToPath(uri)).toBe(path);
});
