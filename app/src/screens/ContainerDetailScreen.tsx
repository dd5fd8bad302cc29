import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CodeChip,
  ErrorBanner,
  IconButton,
  QueryFallback,
  ScreenFrame,
} from '../components';
import { ContainerActions } from '../components/inventory/ContainerActions';
import { ContainerCards } from '../components/inventory/ContainerCards';
import { ContainerHistory } from '../components/inventory/ContainerHistory';
import { useContainer, useContainerHistory } from '../hooks/useContainerQueries';
import type { ScreenProps } from '../navigation/routes';

export function ContainerDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContainerDetail'>): ReactElement {
  const { containerId, sessionId } = route.params;
  const { t } = useTranslation('inventory');
  const query = useContainer(containerId);
  const history = useContainerHistory(containerId);
  const container = query.data;

  if (!container) {
    return (
      <ScreenFrame title={t('container.title')}>
        <QueryFallback query={query} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={t('container.title')}
      onRefresh={() => Promise.all([query.refetch(), history.refetch()])}
      headerActions={
        container.status === 'active' && (
          <IconButton
            icon="print-outline"
            variant="secondary"
            label={t('container.reprint')}
            onPress={() => navigation.navigate('Labels', { containerId })}
          />
        )
      }
      footer={
        <>
          <ContainerActions container={container} sessionId={sessionId} />
          <Button
            size="large"
            icon="document-text-outline"
            label={t('container.viewSds')}
            onPress={() => navigation.navigate('SdsViewer', { productId: container.productId })}
          />
        </>
      }
    >
      <ErrorBanner error={query.error} />
      <CodeChip code={container.serial} />
      <ContainerCards container={container} />
      <ContainerHistory query={history} />
    </ScreenFrame>
  );
}
