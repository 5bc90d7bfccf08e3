import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildPhoto } from '../../test/itemFactories';
import { Photo, type PhotoSource } from './Photo';

function createPhoto(photo: PhotoSource | null) {
  return <Photo photo={photo} storeName="żabka" style={null} />;
}

function queryInitial() {
  return screen.queryByText('Ż', { includeHiddenElements: true });
}

function failImageLoad() {
  act(() => screen.UNSAFE_getByType(Image).props.onError());
}

test("a missing photo shows the store's initial", () => {
  render(createPhoto(null));

  expect(queryInitial()).toBeOnTheScreen();
});

test("a photo that fails to load shows the store's initial", () => {
  render(createPhoto(buildPhoto()));

  failImageLoad();

  expect(queryInitial()).toBeOnTheScreen();
});

test('a recycled cell shows its next photo after a failure', () => {
  const nextPhoto = buildPhoto();
  render(createPhoto(buildPhoto()));
  failImageLoad();

  screen.rerender(createPhoto(nextPhoto));

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(nextPhoto.gridUrl);
});
