import { useEffect, useEffectEvent } from 'react';
import { type ModalProps, View } from 'react-native';

/** Calls `onDismiss` when it is hidden, as iOS does and React Native's own mock does not. */
export function FakeModal({ visible = true, onDismiss, ...props }: ModalProps) {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      notifyDismissed();
    }
  }, [visible]);

  return visible ? <View {...props} /> : null;
}
