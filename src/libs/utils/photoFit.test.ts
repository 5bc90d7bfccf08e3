import { getPhotoFit } from './photoFit';

const gridCell = { width: 173, height: 190 };

test.each([
  [800, 800, 'cover'],
  [1200, 800, 'cover'],
  [1200, 630, 'contain'],
  [400, 1200, 'contain'],
  [100, 100, 'scale-down'],
])('a %d×%d photo in a grid cell uses %s', (width, height, expected) => {
  expect(getPhotoFit({ width, height }, gridCell)).toBe(expected);
});
