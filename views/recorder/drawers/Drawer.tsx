import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FadeInView} from '../../../components/FadeInView';
import {LutPanel} from '../../../components/lut/LutPanel';
import {colors, spacing} from '../../../helpers/theme';
import {selectLogProfile} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {GuidesPanel} from './GuidesPanel';
import {ManualPanel} from './ManualPanel';

export type DrawerName = 'manual' | 'lut' | 'guides';

type Props = {name: DrawerName; onOpenDrawer(name: DrawerName): void};

function DrawerContent({name, onOpenDrawer}: Props): ReactElement {
  const isLog = useAppSelector(selectLogProfile) !== null;
  if (name === 'guides') {
    return <GuidesPanel />;
  }
  if (name === 'lut' && isLog) {
    return (
      <View style={styles.lut}>
        <LutPanel />
      </View>
    );
  }
  return (
    <ManualPanel onOpenLut={isLog ? () => onOpenDrawer('lut') : undefined} />
  );
}

export function Drawer(props: Props): ReactElement {
  return (
    <FadeInView style={styles.drawer}>
      <DrawerContent {...props} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 6,
    borderRadius: 20,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  lut: {padding: spacing.md},
});
