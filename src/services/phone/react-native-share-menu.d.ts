// The package ships no types. These follow its Android and iOS modules at version 6.0.0.
declare module 'react-native-share-menu' {
  type AndroidShare = { mimeType: string; data: string | null };
  type IosShare = { data: { mimeType: string; data: string }[] | null };

  export type Share = AndroidShare | IosShare | null | undefined;

  const ShareMenu: {
    getInitialShare(callback: (share: Share) => void): void;
    addNewShareListener(callback: (share: Share) => void): { remove(): void };
  };
  export default ShareMenu;
}
