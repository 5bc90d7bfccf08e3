import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DealStore } from '../../api';
import { Avatar, Button, IconButton, ListRow, useShowToast } from '../../components';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsCompactScreen } from '../../libs/hooks/useIsCompactScreen';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useUpdateStoreFollow, type FollowChanges } from '../../libs/hooks/useStores';
import { spacing } from '../../libs/theme';

export const STORE_AVATAR_SIZE = 44;

export function StoreRow({ store }: { store: DealStore }) {
  const { t } = useTranslation('deals');
  const showToast = useShowToast();
  const showErrorToast = useErrorToast('deals');
  const isOffline = useIsOffline();
  const { mutateAsync } = useUpdateStoreFollow();
  // On a compact screen the store's name needs the avatar's space.
  const showsAvatar = !useIsCompactScreen();
  const { followed, hidden, dealCount, name } = store;

  const updateFollow = (changes: FollowChanges) =>
    mutateAsync({ storeId: store.id, changes }).catch(showErrorToast);

  // Following a hidden store would otherwise change nothing on Deals.
  const toggleFollowed = () =>
    updateFollow(followed ? { followed: false } : { followed: true, hidden: false });

  const toggleHidden = () => {
    updateFollow({ hidden: !hidden });
    const onUndo = () => updateFollow({ hidden: false });
    showToast(hidden ? null : { message: t('stores.hiddenToast', { store: name }), onUndo });
  };

  const dealSummary =
    dealCount === 0 ? t('stores.noDeals') : t('stores.dealCount', { count: dealCount });

  return (
    <ListRow
      title={name}
      subtitle={hidden ? t('stores.hidden') : dealSummary}
      leading={showsAvatar && <Avatar name={name} size={STORE_AVATAR_SIZE} shape="square" />}
      trailing={
        <>
          <IconButton
            icon={hidden ? 'eye-off-outline' : 'eye-outline'}
            color={hidden ? 'accentText' : 'textSecondary'}
            label={t(hidden ? 'stores.showStore' : 'stores.hideStore', { store: name })}
            disabled={isOffline}
            onPress={toggleHidden}
          />
          <Button
            label={t(followed ? 'stores.following' : 'stores.follow')}
            aria-label={t(followed ? 'stores.followingStore' : 'stores.followStore', {
              store: name,
            })}
            variant={followed ? 'secondary' : 'primary'}
            size="small"
            disabled={isOffline}
            onPress={toggleFollowed}
            style={styles.followButton}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  followButton: { minWidth: 96, paddingHorizontal: spacing.md },
});
