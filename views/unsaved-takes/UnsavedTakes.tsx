import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {takeMessages} from '../../components/take/messages';
import {Notice} from '../../components/take/Notice';
import {formatSaveAdvice} from '../../components/take/takeFormatters';
import {useAutoClose} from '../../components/take/useAutoClose';
import {getTakeSizeBytes} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {formatBytes} from '../../helpers/formatters';
import {spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSavableTakes,
  selectTakesNotInPhotos,
  selectTotalBytesToFree,
  selectUnsavedStatus,
} from '../../store/takes/selectors';
import {saveAllTakes} from '../../store/takes/thunks';
import {messages, templates} from './messages';
import {TakeCard} from './TakeCard';

/** Enough cards to fill the tallest phone. */
const INITIAL_CARD_COUNT = 6;
/** In multiples of the list's height. */
const RENDER_WINDOW_SIZE = 5;

function renderCard({item}: {item: Take}): ReactElement {
  return <TakeCard take={item} />;
}

/** Every take whose only copy is in the app. Closes when none is left. */
export function UnsavedTakes(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const takes = useAppSelector(selectTakesNotInPhotos);
  const savableTakes = useAppSelector(selectSavableTakes);
  const status = useAppSelector(selectUnsavedStatus);
  const bytesToFree = useAppSelector(selectTotalBytesToFree);
  useAutoClose(takes.length === 0);
  if (takes.length === 0) {
    return null;
  }
  const isSaving = status === 'saving';
  const totalBytes = takes.reduce(
    (total, take) => total + getTakeSizeBytes(take),
    0,
  );
  return (
    <Sheet
      title={intl.formatMessage(messages.title)}
      subtitle={
        <AppText variant="caption" color="textSecondary">
          {intl.formatMessage(templates.summary, {
            count: takes.length,
            size: formatBytes(totalBytes),
          })}
        </AppText>
      }
      hasList
      footer={
        savableTakes.length > 1 && (
          <Button
            label={intl.formatMessage(
              isSaving ? takeMessages.saving : messages.saveAll,
            )}
            isBusy={isSaving}
            onPress={() => dispatch(saveAllTakes())}
          />
        )
      }>
      <FlatList
        data={takes}
        renderItem={renderCard}
        ListHeaderComponent={
          status === null || isSaving ? null : (
            <Notice texts={[formatSaveAdvice(intl, status, bytesToFree)]} />
          )
        }
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
