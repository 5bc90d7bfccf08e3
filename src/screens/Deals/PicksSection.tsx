import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DealCard } from '../../api';
import { Button, SkeletonGroup, Text } from '../../components';
import { spacing } from '../../libs/theme';
import { PickSkeletonRow } from './DealsSkeleton';
import { PickCard } from './PickCard';
import { SectionHeader } from './SectionHeader';

type PicksSectionProps = {
  query: UseQueryResult<DealCard[]>;
  onExplain: (deal: DealCard) => void;
};

export function PicksSection({ query, onExplain }: PicksSectionProps) {
  const { t } = useTranslation('deals');
  const total = query.data?.length;
  const isUnavailableOffline = total === undefined && query.isPaused;
  if (total === 0 || isUnavailableOffline) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('picks.title')}>
        {total !== undefined && (
          <Text variant="metadata" color="textSecondary">
            {t('picks.total', { total })}
          </Text>
        )}
      </SectionHeader>
      <PicksContent query={query} onExplain={onExplain} />
    </View>
  );
}

function PicksContent({ query, onExplain }: PicksSectionProps) {
  const { t } = useTranslation(['deals', 'common']);

  if (query.data) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {query.data.map(deal => (
          <PickCard key={deal.id} deal={deal} onExplain={onExplain} />
        ))}
      </ScrollView>
    );
  }
  if (query.isError) {
    return (
      <View style={[styles.row, styles.error]}>
        <Text role="alert" color="textSecondary" style={styles.errorMessage}>
          {t('picks.error')}
        </Text>
        <Button
          label={t('common:actions.retry')}
          variant="link"
          size="small"
          onPress={() => query.refetch()}
        />
      </View>
    );
  }
  return (
    <SkeletonGroup>
      <PickSkeletonRow />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.lg },
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
  error: { flexDirection: 'row', alignItems: 'center' },
  errorMessage: { flex: 1 },
});
