import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '../../api';
import { Avatar, Badge, Button, Text, UsageMeter } from '../../components';
import { createStyles, radii, spacing } from '../../libs/theme';

export function PlanCard({ account: { email, itemCount, itemLimit } }: { account: Account }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.card}>
      <View style={styles.wrappingRow}>
        <View style={styles.identity}>
          <Avatar name={email} size={48} />
          <View style={styles.texts}>
            <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {itemLimit === null
                ? t('plan.pro', { count: itemCount })
                : t('plan.free', { used: itemCount, limit: itemLimit })}
            </Text>
          </View>
          {itemLimit === null && <Badge label="Pro" tone="accent" style={styles.badge} />}
        </View>
        {itemLimit !== null && (
          <Button
            label={t('plan.upgrade')}
            size="small"
            onPress={() => navigation.navigate('Paywall')}
            style={styles.upgradeButton}
          />
        )}
      </View>
      {itemLimit !== null && <UsageMeter used={itemCount} limit={itemLimit} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // On a narrow screen the button wraps to a line of its own and fills it.
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  identity: {
    flexGrow: 1000,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  upgradeButton: { flexGrow: 1 },
  texts: { flex: 1 },
  badge: { alignSelf: 'center' },
}));
