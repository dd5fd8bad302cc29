import type { Container } from '@reagentry/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ApprovalBadge, Badge, Banner, Card, DetailRow, getTitleVariant } from '..';
import { formatDate, formatRecentTime } from '../../utils/dates';
import { formatLocationPath } from '../../utils/text';
import { ContainerStatusBadge } from './ContainerStatusBadge';

/** The fields of the product, then those of this container. */
export function ContainerCards({ container }: { container: Container }): ReactElement {
  const { t } = useTranslation('inventory');
  const { product, location, status, lot, expiry, lastCountedAt } = container;
  return (
    <>
      <Card>
        <AppText role="heading" aria-level={2} variant={getTitleVariant(product.name)}>
          {product.name}
        </AppText>
        <DetailRow label={t('container.size')} value={product.size} />
        <DetailRow label={t('container.manufacturer')} value={product.manufacturer} />
        <DetailRow label={t('container.partNumber')} value={product.partNumber} isCode />
        <DetailRow label={t('container.barcode')} value={product.barcode} isCode />
        <DetailRow
          label={t('container.approval')}
          value={<ApprovalBadge approval={product.approval} />}
        />
        {product.rejectReason ? (
          <Banner tone="danger" title={t('container.rejected')} message={product.rejectReason} />
        ) : null}
      </Card>
      <Card>
        <DetailRow label={t('container.status')} value={<ContainerStatusBadge status={status} />} />
        <DetailRow label={t('container.location')} value={formatLocationPath(location.path)} />
        <DetailRow label={t('container.lot')} value={lot} isCode />
        {expiry ? <ExpiryRow expiry={expiry} /> : null}
        <DetailRow
          label={t('container.lastCounted')}
          value={lastCountedAt && formatRecentTime(lastCountedAt)}
        />
      </Card>
    </>
  );
}

function ExpiryRow({ expiry }: { expiry: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const date = formatDate(expiry);
  const isExpired = isPast(endOfDay(parseISO(expiry)));
  const expiredBadge = (
    <Badge tone="attention" icon="warning-outline" label={t('container.expired', { date })} />
  );
  return <DetailRow label={t('container.expiry')} value={isExpired ? expiredBadge : date} />;
}
