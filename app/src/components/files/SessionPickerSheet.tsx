import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryFallback, Sheet } from '..';
import { useSessionList } from '../../hooks/useSessionList';
import { SessionRow } from '../session/SessionRow';

interface SessionPickerSheetProps {
  onPick: (session: Session) => void;
  onClose: () => void;
}

export function SessionPickerSheet({ onPick, onClose }: SessionPickerSheetProps): ReactElement {
  const { t } = useTranslation('files');
  const query = useSessionList({});
  const sessions = query.data?.pages.flatMap((page) => page.items);

  return (
    <Sheet isOpen title={t('export.choose.session')} onClose={onClose}>
      {!sessions && <QueryFallback query={query} />}
      {sessions?.length === 0 && (
        <EmptyState
          icon="clipboard-outline"
          title={t('export.noSessionsTitle')}
          message={t('export.noSessionsMessage')}
        />
      )}
      {sessions?.map((session) => (
        <SessionRow key={session.id} session={session} onPress={() => onPick(session)} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('export.olderSessions')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
