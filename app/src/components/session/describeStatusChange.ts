import type { Session, SessionEvent } from '@reagentry/domain';
import { i18n } from '../../i18n';
import { formatRecentTime } from '../../utils/dates';

function describeEvent(type: SessionEvent['type'], timestamp: string): string {
  return i18n.t(`session:statusChange.${type}`, { time: formatRecentTime(timestamp) });
}

/** Describes the latest change of status: "Reopened today at 2:05 PM". */
export function describeStatusChange({ startedAt, completedAt, reopenedAt }: Session): string {
  if (completedAt) return describeEvent('completed', completedAt);
  return reopenedAt ? describeEvent('reopened', reopenedAt) : describeEvent('started', startedAt);
}
