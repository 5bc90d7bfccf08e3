import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../libs/theme';
import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import { ToastOutlet } from './ToastOutlet';

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** The bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Wraps the children in a scroll view with the screen margins. Leave it off for a list. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  /** Lets the content run under the status bar. The Offline banner then moves to the bottom. */
  fullBleed?: boolean;
};

export function Screen({
  children,
  header,
  footer,
  floatingAction,
  scrollable = false,
  contentStyle,
  fullBleed = false,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: fullBleed ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!fullBleed && <OfflineBanner />}
        <View style={styles.fill}>
          {scrollable ? (
            <FormScrollView contentContainerStyle={[styles.scrollContent, contentStyle]}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <View style={styles.floatingLayer}>
            <ToastOutlet />
            {floatingAction}
          </View>
        </View>
        {fullBleed && <OfflineBanner />}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  floatingLayer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
