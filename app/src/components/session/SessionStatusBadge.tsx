import type { SessionStatus } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '..';

const STATUS_APPEARANCES = {
  open: { tone: 'primary', icon: 'radio-button-on' },
  completed: { tone: 'success', icon: 'checkmark-done' },
} as const;

export function SessionStatusBadge({ status }: { status: SessionStatus }): ReactElement {
  const { t } = useTranslation('session');
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}
