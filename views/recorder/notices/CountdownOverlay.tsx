import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FadeInView} from '../../../components/FadeInView';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {colors, radii} from '../../../helpers/theme';
import {Upright} from '../Upright';

export function CountdownOverlay({
  remainingSec,
}: {
  remainingSec: number;
}): ReactElement {
  useAnnouncement(String(remainingSec));
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Upright>
        <View style={styles.disc}>
          <FadeInView key={remainingSec}>
            <AppText isNumeric allowFontScaling={false} style={styles.number}>
              {remainingSec}
            </AppText>
          </FadeInView>
        </View>
      </Upright>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
  number: {fontSize: 84, lineHeight: 100, fontWeight: '600'},
});
