import ShareMenu, { type Share } from 'react-native-share-menu';
import type { ShareReceiver } from '../platform';

function extractSharedText(share: Share): string | undefined {
  return Array.isArray(share?.data) ? share.data[0]?.data : (share?.data ?? undefined);
}

export const shareMenuReceiver: ShareReceiver = {
  subscribe(listener) {
    const deliverShare = (share: Share): void => {
      const text = extractSharedText(share);
      if (text) {
        listener(text);
      }
    };

    const subscription = ShareMenu.addNewShareListener(share => {
      deliverShare(share);
      // The library also keeps this share as the initial one. Reading it clears it, so that the
      // next subscriber does not receive it again.
      ShareMenu.getInitialShare(() => {});
    });
    ShareMenu.getInitialShare(deliverShare);
    return () => subscription.remove();
  },
};
