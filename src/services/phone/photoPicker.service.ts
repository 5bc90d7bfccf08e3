import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../platform';

// Larger than any size that the server stores, and small enough to upload within the timeout.
const MAX_SIDE_PIXELS = 1600;

export const libraryPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
    }
    const { uri, fileName = 'photo.jpg', type = 'image/jpeg' } = response.assets?.[0] ?? {};
    return uri ? { uri, file: { uri, name: fileName, type } } : null;
  },
};
