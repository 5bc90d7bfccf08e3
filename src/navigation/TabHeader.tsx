import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Header, IconButton, Touchable } from '../components';
import { useUnreadAlertCount } from '../libs/hooks/useAlerts';
import { useSessionState } from '../libs/hooks/useSession';
import { sizes } from '../libs/theme';

export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const session = useSessionState();
  const unreadCount = useUnreadAlertCount();

  return (
    <Header
      title={title}
      leading="logo"
      trailing={
        <>
          <IconButton
            icon="mail-outline"
            label={unreadCount > 0 ? t('header.unreadInbox', { unreadCount }) : t('header.inbox')}
            showDot={unreadCount > 0}
            onPress={() => navigation.navigate('Notifications')}
          />
          <Touchable
            aria-label={t('title')}
            onPress={() => navigation.navigate('Profile')}
            style={styles.avatarButton}
          >
            <Avatar name={session.status === 'signedIn' ? session.email : ''} />
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatarButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
