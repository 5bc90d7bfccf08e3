import { View } from 'react-native';
import { createStyles, radii, spacing } from '../libs/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The role of the title. */
  role?: 'alert';
  action?: Pick<ButtonProps, 'label' | 'disabled' | 'onPress'>;
};

/** A tinted card that explains a limitation, with an optional link that resolves it. */
export function Notice({ icon, title, message, role, action }: NoticeProps) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <Icon name={icon} color="accentText" />
      <View style={styles.texts}>
        <Text role={role} weight="semibold">
          {title}
        </Text>
        <Text variant="metadata">{message}</Text>
        {action && <Button {...action} variant="link" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: 2 },
  // Cancels the button's padding, which aligns the label with the text above it.
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
}));
