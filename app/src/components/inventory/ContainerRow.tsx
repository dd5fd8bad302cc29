import type { Container } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { AppText, ApprovalBadge, RowCard } from '..';
import { formatLocationPath, joinDetails } from '../../utils/text';
import { ContainerStatusBadge } from './ContainerStatusBadge';

interface ContainerRowProps {
  container: Container;
  onPress: () => void;
}

export function ContainerRow({ container, onPress }: ContainerRowProps): ReactElement {
  const { product, location, serial, status } = container;
  return (
    <RowCard
      title={product.name}
      subtitle={joinDetails([product.size, product.manufacturer, product.partNumber])}
      code={serial}
      onPress={onPress}
    >
      <AppText variant="detail" color="primary" numberOfLines={2}>
        {formatLocationPath(location.path.slice(1))}
      </AppText>
      {status === 'disposed' && <ContainerStatusBadge status={status} />}
      {product.approval !== 'approved' && <ApprovalBadge approval={product.approval} />}
    </RowCard>
  );
}
