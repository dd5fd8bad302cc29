import type { Container } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { AppText, ApprovalBadge, BadgeRow, RowCard } from '..';
import { formatLocationPath, joinDetails } from '../../utils/text';
import { ContainerStatusBadge } from './ContainerStatusBadge';

interface ContainerRowProps {
  container: Container;
  onPress: () => void;
}

export function ContainerRow({ container, onPress }: ContainerRowProps): ReactElement {
  const { product, location, serial, status } = container;
  const isDisposed = status === 'disposed';
  const isUnapproved = product.approval !== 'approved';
  return (
    <RowCard
      title={product.name}
      // The manufacturer is last, so that the line wraps there and not inside the part number.
      subtitle={joinDetails([product.size, product.partNumber, product.manufacturer])}
      code={serial}
      onPress={onPress}
    >
      <AppText variant="detail" color="primary" numberOfLines={2}>
        {formatLocationPath(location.path.slice(1))}
      </AppText>
      {(isDisposed || isUnapproved) && (
        <BadgeRow>
          {isDisposed && <ContainerStatusBadge status={status} />}
          {isUnapproved && <ApprovalBadge approval={product.approval} />}
        </BadgeRow>
      )}
    </RowCard>
  );
}
