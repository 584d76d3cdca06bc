import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

test.each([
  [true, undefined],
  [false, 20],
])(
  'with isCompact %s the line height is %s',
  (isCompact, expectedLineHeight) => {
    render(<AppText isCompact={isCompact}>Text</AppText>);
    const style = StyleSheet.flatten(screen.getByText('Text').props.style);
    expect(style.lineHeight).toBe(expectedLineHeight);
  },
);
