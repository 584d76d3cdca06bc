import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollArea} from './ScrollArea';

function renderWithContentHeight(contentHeight) {
  render(<ScrollArea />);
  const scrollArea = screen.getByTestId('scroll-area');
  fireEvent(scrollArea, 'layout', {nativeEvent: {layout: {height: 300}}});
  fireEvent(scrollArea, 'contentSizeChange', 320, contentHeight);
  return scrollArea;
}

test('content that overflows ends at a divider', () => {
  expect(renderWithContentHeight(340)).toHaveStyle({borderBottomWidth: 1});
});

test('content that fits has no divider', () => {
  expect(renderWithContentHeight(300.5)).not.toHaveStyle({
    borderBottomWidth: 1,
  });
});
