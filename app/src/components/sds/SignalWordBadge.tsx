import type { SdsMatch } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

export function SignalWordBadge({ signalWord }: Pick<SdsMatch, 'signalWord'>): ReactElement | null {
  const { t } = useTranslation('sds');
  if (!signalWord) return null;
  const tone = signalWord === 'Danger' ? 'danger' : 'attention';
  return <Badge tone={tone} icon="warning" label={t(`signalWords.${signalWord}`)} />;
}
