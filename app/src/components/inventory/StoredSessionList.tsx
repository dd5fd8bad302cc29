import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, CardList } from '..';

interface StoredSessionListProps {
  sessions: Session[];
  renderItem: (session: Session) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Replaces the server's list while it is unreachable, so that a count can continue offline. */
export function StoredSessionList({
  sessions,
  renderItem,
  onRefresh,
}: StoredSessionListProps): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  return (
    <CardList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Banner
          tone="attention"
          icon="cloud-offline-outline"
          title={t('common:states.offlineTitle')}
          message={t('sessions.storedOnly')}
        />
      }
    />
  );
}
