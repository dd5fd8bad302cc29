import type { SdsResult } from '@reagentry/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasErrorCode } from '../../services/apiResult';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState, LoadingState, OfflineState } from '../QueryStates';

interface SearchStatusProps {
  query: UseQueryResult<SdsResult>;
  /** Searches again without rejecting anything. */
  onRetry: () => void;
  /** Given only for an admin. */
  onAttach?: () => void;
}

/** Why no sheet is shown: offline, still searching, a failed source, or nothing found. */
export function SearchStatus({ query, onRetry, onAttach }: SearchStatusProps): ReactElement {
  const { t } = useTranslation(['sds', 'common']);
  const isOnline = useIsOnline();
  const attachButton = onAttach && (
    <Button variant="secondary" icon="attach" label={t('actions.attach')} onPress={onAttach} />
  );

  if (!isOnline) return <OfflineState message={t('search.offline')} onRetry={onRetry} />;
  if (query.isPending) return <LoadingState message={t('search.running')} />;
  if (hasErrorCode(query.error, 'source_unreachable')) {
    return (
      <EmptyState
        tone="attention"
        icon="unlink-outline"
        title={t('search.unreachableTitle')}
        message={t('search.unreachableMessage')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      >
        {attachButton}
      </EmptyState>
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={onRetry} />;

  const cause = t('search.notFoundCause', { count: query.data.rejectedCount });
  const advice = onAttach ? t('search.adminAdvice') : t('search.memberAdvice');
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('search.notFoundTitle')}
      message={`${cause} ${advice}`}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    >
      {attachButton}
    </EmptyState>
  );
}
