import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import type { ColorName } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: 'textSecondary',
  success: 'success',
  danger: 'danger',
} satisfies Record<string, ColorName>;

type FieldMessageProps = { message: string; tone?: keyof typeof TONE_COLORS; icon?: IconName };

/** One line of help, status or error under a field or form. Errors are announced. */
export function FieldMessage({
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle' : undefined,
}: FieldMessageProps) {
  const color = TONE_COLORS[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text
        variant="metadata"
        color={color}
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
