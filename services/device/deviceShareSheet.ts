import Share from 'react-native-share';
import {CodedError} from '../../domain/errors';
import type {ShareSheet} from '../ShareSheet';
import {convertPathToUri} from './fileUris';

export const deviceShareSheet: ShareSheet = {
  async shareFiles(paths) {
    // On iOS the library never settles without a file.
    if (paths.length === 0) {
      throw new CodedError('parameter/invalid', 'paths is empty');
    }
    const urls = paths.map(convertPathToUri);
    await Share.open({
      // On Android `urls` selects ACTION_SEND_MULTIPLE, which many video apps do not accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      failOnCancel: false,
    });
  },
};
