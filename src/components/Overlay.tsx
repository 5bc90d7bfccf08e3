import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useEffectEvent, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durations, spacing } from '../libs/theme';

const SLIDE_DISTANCES = { center: 12, bottom: 96 };

type OverlayProps = {
  visible: boolean;
  /** The accessible name of the dialog. */
  label: string;
  placement: keyof typeof SLIDE_DISTANCES;
  onRequestClose: () => void;
  /** Called once the modal is gone. iOS cannot present another modal before that. */
  onClosed?: () => void;
  children: ReactNode;
};

/** The modal layer of dialogs and sheets. The backdrop and Android's back button close it. */
export function Overlay({ visible, onClosed, children, ...modalProps }: OverlayProps) {
  // The last visible children stay on screen during the exit animation, even if their data is gone.
  const [retained, setRetained] = useState<{ children: ReactNode } | null>(null);
  if (visible && retained?.children !== children) {
    setRetained({ children });
  }
  const unmountModal = () => setRetained(null);

  // A share or a notification tap can open another screen. Android would keep the modal above it,
  // and iOS would dismiss the modal without reporting that, so that it could never open again.
  useScreenBlur(() => {
    if (visible) {
      modalProps.onRequestClose();
    }
    unmountModal();
  });

  const isMounted = retained !== null;
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => (isMounted ? () => notifyClosed() : undefined), [isMounted]);

  return (
    retained && (
      <AnimatedModal visible={visible} onDismissed={unmountModal} {...modalProps}>
        {retained.children}
      </AnimatedModal>
    )
  );
}

function useScreenBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  const notifyBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => notifyBlur()), [navigation]);
}

/** Returns the `Modal` props that dismiss it after the exit animation. */
function useDelayedDismissal(visible: boolean, onDismissed: () => void) {
  const [hasFadedOut, setHasFadedOut] = useState(false);
  // Only iOS dismisses a modal asynchronously, and reports the end through `onDismiss`.
  const dismiss = useEffectEvent(() =>
    Platform.OS === 'ios' ? setHasFadedOut(true) : onDismissed(),
  );

  useEffect(() => {
    if (visible) {
      setHasFadedOut(false);
      return;
    }
    const timer = setTimeout(() => dismiss(), durations.exit);
    return () => clearTimeout(timer);
  }, [visible]);

  return { visible: !hasFadedOut, onDismiss: onDismissed };
}

function AnimatedModal({
  visible,
  label,
  placement,
  onRequestClose,
  onDismissed,
  children,
}: Omit<OverlayProps, 'onClosed'> & { onDismissed: () => void }) {
  const dismissalProps = useDelayedDismissal(visible, onDismissed);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const slideDistance = SLIDE_DISTANCES[placement];

  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, { duration: visible ? durations.enter : durations.exit }),
    );
  }, [progress, visible]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  return (
    <Modal
      {...dismissalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, styles[placement], !visible && styles.exiting]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.layer} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[styles.panel, { marginTop: insets.top + spacing.lg }, panelStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  layer: { flex: 1 },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  exiting: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 430,
    pointerEvents: 'box-none',
  },
}));
