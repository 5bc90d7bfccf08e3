import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { createStyles, radii, spacing } from '../../libs/theme';

const BENEFITS = [
  { name: 'save', icon: 'heart' },
  { name: 'watch', icon: 'trending-down' },
  { name: 'share', icon: 'gift' },
  { name: 'privacy', icon: 'shield-checkmark' },
] as const;

export function Benefits() {
  const { t } = useTranslation('auth');
  const styles = useStyles();

  return (
    <View style={styles.card}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} size={20} color="accent" />
          <Text style={styles.text}>{t(`createAccount.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
}));
