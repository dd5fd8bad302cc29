import type { Approval } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const APPEARANCES = {
  pending: { tone: 'attention', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
} as const;

export function ApprovalBadge({ approval }: { approval: Approval }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`approval.${approval}`)} {...APPEARANCES[approval]} />;
}
