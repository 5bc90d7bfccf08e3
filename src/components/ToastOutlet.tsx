import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { createStyles, durations, radii, shadows, sizes, spacing } from '../libs/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useCurrentToast, useShowToast } from './ToastProvider';
import { Touchable } from './Touchable';

/** The focused screen draws the toast, because an iOS modal screen covers the app's root view. */
export function ToastOutlet() {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();

  if (toast === null || !isFocused) {
    return null;
  }

  const handleUndo = () => {
    showToast(null);
    toast.onUndo?.();
  };

  return (
    <Animated.View entering={FadeInDown.duration(durations.enter)} style={styles.toast}>
      {toast.tone === 'danger' && <Icon name="alert-circle" size={20} color="background" />}
      <Text
        role={toast.tone === 'danger' ? 'alert' : 'status'}
        weight="medium"
        color="background"
        numberOfLines={4}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable onPress={handleUndo} style={styles.undoButton}>
          <Text weight="bold" color="inverseAccentText">
            {t('actions.undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, marginVertical: spacing.md },
  undoButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
