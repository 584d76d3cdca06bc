import {fireEvent, render, screen} from '@testing-library/react-native';
import {Touchable} from './Touchable';

test.each(['disabled', 'aria-disabled'])(
  'reports an explicit false when %s is removed',
  propName => {
    render(<Touchable {...{[propName]: true}} />);
    screen.rerender(<Touchable />);
    expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(
      false,
    );
  },
);

test('with aria-disabled, a native child takes the press for the whole area', () => {
  const onPress = jest.fn();
  render(<Touchable aria-disabled onPress={onPress} />);
  const [touchTarget] = screen.getByRole('button').children;
  fireEvent.press(touchTarget);
  expect(onPress).toHaveBeenCalledTimes(1);
});
