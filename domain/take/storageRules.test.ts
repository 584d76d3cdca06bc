import {
  createTakeFixture,
  FIXTURE_TIME_MS,
} from '../../test/fakes/createTakeFixture';
import {retainForShare} from './retention';
import {getBytesToFree} from './storageRules';

const createTakeOfSize = sizeBytes => createTakeFixture({}, {sizeBytes});

const getBytesToFreeAt200Mb = takes =>
  getBytesToFree(takes, 200e6, false, FIXTURE_TIME_MS);

test('the space to free covers only the largest clip', () => {
  const takes = [createTakeOfSize(3e9), createTakeOfSize(5e9)];
  expect(getBytesToFreeAt200Mb(takes)).toBe(4.85e9);
});

test('the space to free covers every clip that a share keeps', () => {
  const take = retainForShare(createTakeOfSize(3e9), FIXTURE_TIME_MS);
  expect(getBytesToFreeAt200Mb([take])).toBe(5.85e9);
});

test('a deferred save names an amount even if it now fits', () => {
  expect(getBytesToFreeAt200Mb([createTakeOfSize(20e6)])).toBe(1e6);
});
