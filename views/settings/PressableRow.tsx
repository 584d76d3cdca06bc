import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps} from 'react-native';
import {Row, type RowProps} from '../../components/Row';
import {colors} from '../../helpers/theme';

type Props = RowProps &
  Pick<
    PressableProps,
    | 'accessibilityRole'
    | 'accessibilityHint'
    | 'aria-checked'
    | 'aria-busy'
    | 'aria-valuetext'
    | 'disabled'
  > & {
    onPress(): void;
  };

export function PressableRow({
  title,
  detail,
  icon,
  isLocked,
  isDimmed,
  children,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={title}
      accessibilityHint={detail}
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => pressed && styles.pressed}>
      <Row {...{title, detail, icon, isLocked, isDimmed}}>{children}</Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {backgroundColor: colors.surfaceRaised},
});
