import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useSession } from '../../libs/hooks/useSession';
import { spacing } from '../../libs/theme';
import { DeleteAccountForm } from './DeleteAccountForm';

export function AccountActions() {
  const { t } = useTranslation('profile');
  const session = useSession();
  const isOffline = useIsOffline();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <View style={styles.actions}>
      {/* Works offline too: removing one's data from a device must not depend on the network. */}
      <Button label={t('signOut')} variant="outline" onPress={() => session.signOut()} />
      <Button
        label={t('deletion.open')}
        variant="dangerText"
        disabled={isOffline}
        onPress={() => setIsDeleting(true)}
      />
      <Sheet visible={isDeleting} title={t('deletion.title')} onClose={() => setIsDeleting(false)}>
        <DeleteAccountForm />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xl },
});
