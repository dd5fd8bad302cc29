import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsWithoutSds } from '../../hooks/useSdsLibrary';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PagedList } from '../PagedList';
import { RowCard } from '../RowCard';

interface ProductsWithoutSdsListProps {
  onOpen: (productId: string) => void;
}

export function ProductsWithoutSdsList({ onOpen }: ProductsWithoutSdsListProps): ReactElement {
  const { t } = useTranslation('sds');
  return (
    <PagedList
      query={useProductsWithoutSds()}
      header={
        <AppText variant="detail" color="muted">
          {t('missing.explanation')}
        </AppText>
      }
      empty={{
        tone: 'success',
        icon: 'shield-checkmark-outline',
        title: t('missing.emptyTitle'),
        message: t('missing.emptyMessage'),
      }}
      renderItem={({ id, name, manufacturer, size, partNumber, containerCount }) => (
        <RowCard
          title={name}
          subtitle={joinDetails([manufacturer, size])}
          code={partNumber ?? undefined}
          trailing={
            <Badge
              tone={containerCount > 0 ? 'attention' : 'neutral'}
              label={t('missing.containerCount', { count: containerCount })}
            />
          }
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
