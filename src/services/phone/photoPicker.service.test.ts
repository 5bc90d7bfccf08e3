import { launchImageLibrary } from 'react-native-image-picker';
import { libraryPhotoPicker } from './photoPicker.service';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the file descriptor that FormData uploads', async () => {
  const uri = 'file:///cache/a.png';
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri, fileName: 'a.png', type: 'image/png' }] });

  expect(await libraryPhotoPicker.pickPhoto()).toEqual({
    uri,
    file: { uri, name: 'a.png', type: 'image/png' },
  });
});

test('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await libraryPhotoPicker.pickPhoto()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

  await expect(libraryPhotoPicker.pickPhoto()).rejects.toThrow('permission');
});
