import Share from 'react-native-share';
import {deviceShareSheet} from './deviceShareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const open = jest.mocked(Share.open);

beforeEach(() => {
  open.mockReset().mockResolvedValue({success: true, message: 'OK'});
});

test('shares two files in one sheet', async () => {
  await deviceShareSheet.shareFiles(['/a.mov', '/b.mov']);
  expect(open).toHaveBeenCalledWith({
    urls: ['file:///a.mov', 'file:///b.mov'],
    failOnCancel: false,
  });
});

test('shares one file as a single item', async () => {
  await deviceShareSheet.shareFiles(['/a.mov']);
  expect(open).toHaveBeenCalledWith({
    url: 'file:///a.mov',
    failOnCancel: false,
  });
});

test('resolves when the user cancels', async () => {
  open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false, message: 'CANCELED'};
  });
  await expect(
    deviceShareSheet.shareFiles(['/a.mov']),
  ).resolves.toBeUndefined();
});

test('rejects an empty list, for which the library never settles', async () => {
  open.mockReturnValue(new Promise(() => {}));
  await expect(deviceShareSheet.shareFiles([])).rejects.toMatchObject({
    code: 'parameter/invalid',
  });
});
