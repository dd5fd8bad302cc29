import type { CatalogImportResult } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Card, ErrorBanner, LoadingState, ProgressBar } from '..';
import type { CatalogImportState } from '../../hooks/useCatalog';
import { getErrorBody } from '../../services/apiResult';

interface CatalogImportCardProps {
  state: CatalogImportState;
  uploadedFraction: number;
}

export function CatalogImportCard({
  state,
  uploadedFraction,
}: CatalogImportCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {state.variables?.name}
      </AppText>
      {state.status === 'pending' && <ImportProgress uploadedFraction={uploadedFraction} />}
      {state.error && <ImportFailure error={state.error} />}
      {state.data && <ImportSummary result={state.data} />}
    </Card>
  );
}

function ImportProgress({ uploadedFraction }: { uploadedFraction: number }): ReactElement {
  const { t } = useTranslation('files');
  if (uploadedFraction >= 1) return <LoadingState message={t('catalog.importing')} />;
  return (
    <>
      <ProgressBar label={t('catalog.uploading')} value={uploadedFraction} max={1} />
      <AppText color="muted">{t('catalog.uploading')}</AppText>
    </>
  );
}

function ImportFailure({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('files');
  const refusal = getErrorBody(error);
  // Without an answer from the server, it is unknown whether the import took effect.
  if (!refusal) return <ErrorBanner error={error} />;
  return <Banner tone="danger" title={t('catalog.notImported')} message={refusal.message} />;
}

function ImportSummary({ result }: { result: CatalogImportResult }): ReactElement {
  const { t } = useTranslation('files');
  const { added, updated, skipped } = result;
  const hasImportedRows = added + updated > 0;
  return (
    <Banner
      tone={hasImportedRows && skipped.length === 0 ? 'success' : 'attention'}
      title={t(hasImportedRows ? 'catalog.imported' : 'catalog.nothingImported')}
      message={t('catalog.result', { added, updated, skipped: skipped.length })}
    />
  );
}
