import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components';
import { createStyles } from '../../libs/theme';
import { clearPersistedQueries } from '../../services/queryCache.service';

/** Replaces the navigator after a render error, so it cannot use `Screen` or navigation. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('profile');
  const styles = useStyles();

  useEffect(() => {
    BootSplash.hide({ fade: true });
    // Cached data that caused the error would cause it again on every retry and launch.
    clearPersistedQueries();
  }, []);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          title={t('recovery.title')}
          message={t('recovery.message')}
          onRetry={resetErrorBoundary}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
