import {
  LOCATION_LEVELS,
  type ContainerEvent,
  type ContainerEventType,
  type LocationSummary,
} from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorBanner, LoadingState, RowCard, Section, type IconName } from '..';
import type { PagedQuery } from '../../hooks/usePagedList';
import { formatDateTime } from '../../utils/dates';
import { formatLocationPath, joinDetails } from '../../utils/text';

const ROOM_PATH_INDEX = LOCATION_LEVELS.indexOf('room');

const EVENT_ICONS: Record<ContainerEventType, IconName> = {
  created: 'add-outline',
  counted: 'checkmark-outline',
  moved: 'swap-horizontal-outline',
  disposed: 'trash-outline',
  restored: 'refresh-outline',
  scan_undone: 'arrow-undo-outline',
};

export function ContainerHistory({ query }: { query: PagedQuery<ContainerEvent> }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const events = query.data?.pages.flatMap((page) => page.items);
  return (
    <Section title={t('history.title')}>
      {query.isLoading && <LoadingState />}
      {events?.length === 0 && <AppText color="muted">{t('history.empty')}</AppText>}
      {events?.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      <ErrorBanner
        error={query.error}
        action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
      />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('history.showOlder')}
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function EventRow({ event }: { event: ContainerEvent }): ReactElement {
  const { t } = useTranslation('inventory');
  const { type, location, fromLocation, userName, occurredAt } = event;
  return (
    <RowCard
      icon={EVENT_ICONS[type]}
      title={t(`history.events.${type}`, { location: formatRoomAndShelf(location) })}
      subtitle={
        fromLocation ? t('history.from', { location: formatRoomAndShelf(fromLocation) }) : undefined
      }
    >
      <AppText variant="detail" color="muted">
        {joinDetails([formatDateTime(occurredAt), userName])}
      </AppText>
    </RowCard>
  );
}

function formatRoomAndShelf({ path }: LocationSummary): string {
  return formatLocationPath(path.slice(ROOM_PATH_INDEX));
}
