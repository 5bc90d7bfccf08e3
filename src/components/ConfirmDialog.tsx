import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, radii, spacing } from '../libs/theme';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { Overlay } from './Overlay';
import { Text } from './Text';

type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  pending?: boolean;
  /** Disables the confirm button. */
  disabled?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  pending,
  disabled,
  error,
  onConfirm,
  onCancel,
  onClosed,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Overlay
      visible={visible}
      label={title}
      placement="center"
      onRequestClose={onCancel}
      onClosed={onClosed}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {error ? <FieldMessage message={error} tone="danger" /> : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            pending={pending}
            disabled={disabled}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={() => onCancel()}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    flexGrow: 0,
    margin: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
