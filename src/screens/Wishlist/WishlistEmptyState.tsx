import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import type { WishlistFilters } from './useWishlistFilters';

type WishlistEmptyStateProps = { filters: WishlistFilters; onPasteLink: () => void };

export function WishlistEmptyState({ filters, onPasteLink }: WishlistEmptyStateProps) {
  const { t } = useTranslation('wishlist');
  const isOffline = useIsOffline();
  const showAllAction = {
    label: t('showAll'),
    variant: 'secondary',
    onPress: filters.clearFilters,
  } as const;

  if (filters.search) {
    return (
      <EmptyState
        icons={['text-outline', 'search', 'heart-outline']}
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={showAllAction}
      />
    );
  }
  if (filters.collectionId) {
    return (
      <EmptyState
        icons={['heart-outline', 'albums', 'add']}
        title={t('emptyCollection.title')}
        message={t('emptyCollection.message')}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icons={['share-outline', 'heart', 'trending-down']}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'clipboard-outline',
        disabled: isOffline,
        onPress: onPasteLink,
      }}
    />
  );
}
