import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {
  LutThumbnail,
  THUMBNAIL_RADIUS,
} from '../../components/lut/LutThumbnail';
import {colors, radii, spacing} from '../../helpers/theme';

type Props = {name: string; thumbnailPalette?: string; children?: ReactNode};

const PICTURE_SIZE = 44;

/** The file or LUT that the sheet is about. */
export function SubjectCard({
  name,
  thumbnailPalette,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.subject}>
        {thumbnailPalette ? (
          <LutThumbnail palette={thumbnailPalette} size={PICTURE_SIZE} />
        ) : (
          <View style={styles.fileIcon}>
            <Icon name="file-text" color="accent" />
          </View>
        )}
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  subject: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fileIcon: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMBNAIL_RADIUS,
    backgroundColor: colors.accentSurface,
  },
  name: {flex: 1},
});
