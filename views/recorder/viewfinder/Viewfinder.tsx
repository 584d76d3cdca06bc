import type {Size} from 'bothways-recorder';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectCurrentPlan} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {DualViewfinder} from './DualViewfinder';
import {SingleViewfinder} from './SingleViewfinder';

export function Viewfinder(): ReactElement {
  const plan = useAppSelector(selectCurrentPlan);
  const [area, setArea] = useState<Size | null>(null);
  const Layout = plan?.mode === 'single' ? SingleViewfinder : DualViewfinder;
  return (
    <View
      testID="viewfinder"
      onLayout={({nativeEvent: {layout}}) =>
        setArea({width: layout.width, height: layout.height})
      }
      style={styles.viewfinder}>
      {plan && area && <Layout plan={plan} area={area} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The z-index keeps the stacking order of the previews below the drawers.
  viewfinder: {flex: 1, zIndex: 0},
});
