import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { usePlatform, type PickedPhoto } from '../../services/platform';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Photo, type PhotoSource } from '../Photo';
import { useShowToast } from '../ToastProvider';
import type { ItemFormControl } from './itemFormSchema';

export const PHOTO_ASPECT_RATIO = 4 / 3;

type PhotoFieldProps = {
  control: ItemFormControl;
  /** Shown until the user picks another photo. */
  photo: PhotoSource | null;
  storeName: string;
};

/** The picker reports no size. A size of zero makes `Photo` show the image whole. */
function convertToPhotoSource({ uri }: PickedPhoto): PhotoSource {
  return { gridUrl: uri, detailUrl: uri, width: 0, height: 0 };
}

export function PhotoField({ control, photo, storeName }: PhotoFieldProps) {
  const { t } = useTranslation('addItem');
  const { photoPicker } = usePlatform();
  const showToast = useShowToast();
  const { field } = useController({ control, name: 'pickedPhoto' });
  const shownPhoto = field.value ? convertToPhotoSource(field.value) : photo;

  const pickPhoto = async () => {
    try {
      field.onChange((await photoPicker.pickPhoto()) ?? field.value);
    } catch {
      showToast({ message: t('photo.pickFailed'), tone: 'danger' });
    }
  };

  if (!shownPhoto) {
    return (
      <Button label={t('photo.add')} icon="image-outline" variant="secondary" onPress={pickPhoto} />
    );
  }
  return (
    <View>
      <Photo
        photo={shownPhoto}
        storeName={storeName}
        resolution="detail"
        badge={<Badge label={storeName} tone="photoNeutral" />}
        style={styles.photo}
      />
      <IconButton
        icon="image-outline"
        label={t('photo.replace')}
        variant="overlay"
        onPress={pickPhoto}
        style={styles.replaceButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  replaceButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
