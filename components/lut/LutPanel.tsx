import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {isGradingNeutral} from '../../domain/lut/grading';
import {useAppSelector} from '../../store/hooks';
import {
  selectGrading,
  selectIsLutLocked,
  selectLutId,
} from '../../store/lut/selectors';
import {IconButton} from '../IconButton';
import {useBackHandler} from '../screenContext';
import {GradingControls} from './GradingControls';
import {IntensityControl} from './IntensityControl';
import {LutStrip} from './LutStrip';
import {messages} from './messages';

/** The content of the Recorder's LUT drawer: the looks, with the grading sliders as a second page. */
export function LutPanel(): ReactElement {
  const intl = useIntl();
  const [isGradingOpen, setIsGradingOpen] = useState(false);
  const isGraded = !isGradingNeutral(useAppSelector(selectGrading));
  const canGrade = useAppSelector(
    state => selectLutId(state) !== null && !selectIsLutLocked(state),
  );
  const closeGrading = (): void => setIsGradingOpen(false);
  useBackHandler(isGradingOpen, closeGrading);
  if (isGradingOpen && !canGrade) {
    closeGrading();
  }
  if (isGradingOpen) {
    return <GradingControls onBack={closeGrading} />;
  }
  return (
    <View>
      <LutStrip />
      <IntensityControl>
        <IconButton
          icon="bg-colors"
          label={intl.formatMessage(messages.adjust)}
          color={isGraded ? 'accent' : 'text'}
          background={isGraded ? 'accentSurface' : 'control'}
          size={34}
          onPress={() => setIsGradingOpen(true)}
        />
      </IntensityControl>
    </View>
  );
}
