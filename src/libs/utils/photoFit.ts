export type Size = { width: number; height: number };

// Lets a 3:2 camera photo fill a grid cell, while 16:9 banners and tall packshots stay whole.
const MAX_CROP_RATIO = 1.7;

/** Crops a photo whose aspect ratio is near the frame's, and shows any other photo whole. */
export function getPhotoFit(photo: Size, frame: Size): 'cover' | 'contain' | 'scale-down' {
  if (photo.width < frame.width && photo.height < frame.height) {
    return 'scale-down';
  }
  const relativeRatio = photo.width / photo.height / (frame.width / frame.height);
  return Math.max(relativeRatio, 1 / relativeRatio) <= MAX_CROP_RATIO ? 'cover' : 'contain';
}
