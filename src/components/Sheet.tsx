import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, spacing } from '../libs/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called after the exit animation, when another modal can open. */
  onClosed?: () => void;
  children: ReactNode;
};

/** A bottom sheet. Its children mount when it opens, so a form inside starts fresh each time. */
export function Sheet({ visible, title, onClose, onClosed, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      visible={visible}
      label={title}
      placement="bottom"
      onRequestClose={onClose}
      onClosed={onClosed}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text variant="header" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('actions.close')}
            color="textSecondary"
            onPress={() => onClose()}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
