import type { ContainerStatus } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '..';

const APPEARANCES = {
  active: { tone: 'primary', icon: 'flask-outline' },
  disposed: { tone: 'danger', icon: 'trash-outline' },
} as const;

export function ContainerStatusBadge({ status }: { status: ContainerStatus }): ReactElement {
  const { t } = useTranslation('inventory');
  return <Badge label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
