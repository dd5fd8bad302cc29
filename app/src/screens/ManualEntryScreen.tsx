import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewContainerForm } from '../components/product/NewContainerForm';
import type { ScreenProps } from '../navigation/routes';

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>): ReactElement {
  const { t } = useTranslation('product');
  return <NewContainerForm title={t('titles.manual')} initialSessionId={route.params.sessionId} />;
}
