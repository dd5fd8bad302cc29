import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError, isConnectionError } from '../i18n/describeError';
import { SPACING, usePalette } from '../theme';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        size="large"
        accessibilityLabel={t('states.loading')}
        color={palette.primary.fill}
      />
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

interface OfflineStateProps {
  message?: string;
  onRetry?: () => void;
}

export function OfflineState({ message, onRetry }: OfflineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="attention"
      icon="cloud-offline-outline"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

/** Shows `error`, or `OfflineState` if it is a connection error. */
export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (isConnectionError(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title={title ?? t('states.errorTitle')}
      message={describeError(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const retryQuery = (): void => void query.refetch();
  if (query.error) return <ErrorState error={query.error} onRetry={retryQuery} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
