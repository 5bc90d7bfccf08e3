export const PICK_PHOTO_SIZE = { width: 156, height: 170 } as const;
export const FEED_PHOTO_SIZE = { width: 124, height: 124 } as const;
