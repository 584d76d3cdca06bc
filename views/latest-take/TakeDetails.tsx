import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '../../components/take/Notice';
import {getUsableClips} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {spacing} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectIsTakeActive} from '../../store/recording/slice';
import {selectBytesToFree, type SaveStatus} from '../../store/takes/selectors';
import {ClipPair} from './ClipPair';
import {ClipStage} from './ClipStage';
import {getNoticeTexts} from './getNoticeTexts';
import {TakeMetadata} from './TakeMetadata';

type Props = {take: Take; status: SaveStatus};

/** The height of everything in the sheet except the pictures and the notice, at the default text size. */
const CHROME_HEIGHT = 412;
const MIN_PICTURE_HEIGHT = 128;

export function TakeDetails({take, status}: Props): ReactElement {
  const intl = useIntl();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const bytesToFree = useAppSelector(state =>
    selectBytesToFree(state, take.id),
  );
  const noticeTexts = getNoticeTexts(intl, {
    take,
    status,
    bytesToFree,
    isTakeActive,
  });
  const hasNotice = noticeTexts.length > 0;
  const freeHeight =
    window.height -
    insets.top -
    Math.max(insets.bottom, spacing.md) -
    CHROME_HEIGHT -
    (hasNotice ? noticeHeight + spacing.lg : 0);
  const bounds = {
    width: window.width - 2 * spacing.lg,
    height: Math.max(freeHeight, MIN_PICTURE_HEIGHT),
  };
  const hasTwoViews =
    take.mode !== 'single' && getUsableClips(take).length === 2;
  const Clips = hasTwoViews ? ClipPair : ClipStage;
  return (
    <>
      {hasNotice && (
        <View
          onLayout={({nativeEvent}) =>
            setNoticeHeight(nativeEvent.layout.height)
          }>
          <Notice texts={noticeTexts} />
        </View>
      )}
      <Clips take={take} bounds={bounds} />
      {status !== 'unreadable' && <TakeMetadata take={take} />}
    </>
  );
}
