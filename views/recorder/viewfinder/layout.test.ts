import {getDualFrames, LAYOUT_BUTTON_GUTTER} from './layout';

test.each([
  [320, 300],
  [390, 530],
  [430, 620],
])(
  'picture in picture at %i×%i leaves room for the layout button',
  (width, height) => {
    const {tall} = getDualFrames({width, height}, 'pictureInPicture');
    expect(Math.round(width - tall.x - tall.width)).toBeGreaterThanOrEqual(
      LAYOUT_BUTTON_GUTTER,
    );
  },
);
