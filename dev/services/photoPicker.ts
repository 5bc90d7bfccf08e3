import { Platform } from 'react-native';
import { libraryPhotoPicker } from '../../src/services/phone/photoPicker.service';
import type { PhotoPicker, PickedPhoto } from '../../src/services/platform';

function pickFile(): Promise<PickedPhoto | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), file } : null);
    };
    input.click();
  });
}

export const previewPhotoPicker: PhotoPicker =
  Platform.OS === 'web' ? { pickPhoto: pickFile } : libraryPhotoPicker;
