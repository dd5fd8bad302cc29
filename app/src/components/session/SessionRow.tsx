import type { Session } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { AppText, BadgeRow, RowCard } from '..';
import { formatLocationPath } from '../../utils/text';
import { describeProgress } from './describeProgress';
import { describeStatusChange } from './describeStatusChange';
import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionRowProps {
  session: Session;
  onPress: () => void;
}

export function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  const { location, status, tally } = session;

  return (
    <RowCard
      title={location.name}
      subtitle={formatLocationPath(location.path.slice(0, -1))}
      onPress={onPress}
    >
      <AppText variant="detail" color="muted">
        {describeStatusChange(session)}
      </AppText>
      <BadgeRow>
        <SessionStatusBadge status={status} />
        <AppText variant="label">{describeProgress(tally)}</AppText>
      </BadgeRow>
    </RowCard>
  );
}
