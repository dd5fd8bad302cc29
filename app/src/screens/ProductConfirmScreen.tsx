import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState, ScreenFrame } from '../components';
import { NewContainerForm } from '../components/product/NewContainerForm';
import { useConflictedScanValues } from '../hooks/useConflictedScanValues';
import type { ScreenProps } from '../navigation/routes';

export function ProductConfirmScreen({ route }: ScreenProps<'ProductConfirm'>): ReactElement {
  const { t } = useTranslation('product');
  const { sessionId, code, symbology, serial, conflictScanId } = route.params;
  const scanValues = useConflictedScanValues(conflictScanId);

  if (!scanValues) {
    return (
      <ScreenFrame title={t('titles.confirm')}>
        <LoadingState />
      </ScreenFrame>
    );
  }
  return (
    <NewContainerForm
      title={t('titles.confirm')}
      initialSessionId={sessionId}
      hasBarcodeField
      initialCode={code ? { code, symbology } : null}
      initialValues={{ ...scanValues, serial }}
      replacesScanId={conflictScanId}
    />
  );
}
