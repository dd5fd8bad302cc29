import type { Tally } from '@reagentry/domain';
import { i18n } from '../../i18n';

export function describeProgress({ counted, notSeen }: Tally): string {
  const total = counted + notSeen;
  if (total === 0) return i18n.t('session:noContainers');
  return i18n.t('session:progress', { counted, total });
}
