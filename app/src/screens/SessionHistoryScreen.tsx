import { sessionEventSchema } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, PagedList, RowCard, ScreenFrame } from '../components';
import { usePagedList } from '../hooks/usePagedList';
import type { ScreenProps } from '../navigation/routes';
import { formatDateTime } from '../utils/dates';

const EVENT_ICONS = {
  started: 'play-outline',
  completed: 'checkmark-done',
  reopened: 'refresh-outline',
} as const;

export function SessionHistoryScreen({ route }: ScreenProps<'SessionHistory'>): ReactElement {
  const { t } = useTranslation('session');
  const history = usePagedList({
    queryKey: ['sessions'],
    path: `/sessions/${route.params.sessionId}/history`,
    itemSchema: sessionEventSchema,
  });

  return (
    <ScreenFrame title={t('actions.history')} isScrollable={false}>
      <PagedList
        query={history}
        empty={{ icon: 'time-outline', title: t('history.empty') }}
        renderItem={({ type, userName, occurredAt, tally }) => (
          <RowCard
            icon={EVENT_ICONS[type]}
            title={t(`history.${type}`, { name: userName })}
            subtitle={formatDateTime(occurredAt)}
          >
            {tally && <AppText variant="detail">{t('history.tally', tally)}</AppText>}
          </RowCard>
        )}
      />
    </ScreenFrame>
  );
}
