import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { useIsOffline } from '../libs/hooks/useIsOffline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

type QueryViewProps<Data> = {
  query: {
    data: Data | undefined;
    error: Error | null;
    isPlaceholderData?: boolean;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data whenever there is some, even stale; otherwise the reason there is none. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  // Placeholder data belongs to the previous filter, and offline nothing would replace it.
  if (query.data !== undefined && !(isOffline && query.isPlaceholderData)) {
    return children(query.data);
  }
  if (!isOffline && query.error === null) {
    return skeleton;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isOffline ? (
        <EmptyState
          icons={['wifi', 'cloud-offline', 'refresh']}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      ) : (
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
