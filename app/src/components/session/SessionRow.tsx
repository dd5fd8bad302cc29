import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, RowCard } from '..';
import { formatRecentTime } from '../../utils/dates';
import { formatLocationPath, joinDetails } from '../../utils/text';
import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionRowProps {
  session: Session;
  onPress: () => void;
}

export function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation('session');
  const { location, status, tally } = session;
  const statusChangedAt =
    (status === 'open' ? session.reopenedAt : session.completedAt) ?? session.startedAt;

  return (
    <RowCard
      title={location.name}
      subtitle={formatLocationPath(location.path.slice(0, -1))}
      trailing={<SessionStatusBadge status={status} />}
      onPress={onPress}
    >
      <AppText variant="detail" color="muted">
        {joinDetails([
          t('progress', { counted: tally.counted, total: tally.counted + tally.notSeen }),
          formatRecentTime(statusChangedAt),
        ])}
      </AppText>
    </RowCard>
  );
}
