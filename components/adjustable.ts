import type {ViewProps} from 'react-native';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The props that let a screen reader step a view's value. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  adjustValue: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
