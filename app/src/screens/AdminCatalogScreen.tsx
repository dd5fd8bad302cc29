import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  CardList,
  QueryFallback,
  RowCard,
  ScreenFrame,
  Section,
} from '../components';
import { CatalogFormatGuide } from '../components/files/CatalogFormatGuide';
import { CatalogImportCard } from '../components/files/CatalogImportCard';
import { useCatalogImport, useCatalogSummary } from '../hooks/useCatalog';
import { SPACING } from '../theme';
import { joinDetails } from '../utils/text';

export function AdminCatalogScreen(): ReactElement {
  const { t } = useTranslation('files');
  const summaryQuery = useCatalogSummary();
  const { latestImport, uploadedFraction, pickAndImportFile } = useCatalogImport();

  if (!summaryQuery.data) {
    return (
      <ScreenFrame title={t('catalog.title')}>
        <QueryFallback query={summaryQuery} />
      </ScreenFrame>
    );
  }

  const { entryCount } = summaryQuery.data;
  const skippedRows = latestImport?.data?.skipped ?? [];
  const header = (
    <View style={styles.header}>
      <RowCard
        icon="barcode-outline"
        title={
          entryCount > 0 ? t('catalog.entryCount', { count: entryCount }) : t('catalog.emptyTitle')
        }
      >
        <AppText variant="detail" color="muted">
          {t(entryCount > 0 ? 'catalog.entryCountHint' : 'catalog.emptyMessage')}
        </AppText>
      </RowCard>
      {latestImport && (
        <CatalogImportCard state={latestImport} uploadedFraction={uploadedFraction} />
      )}
      {skippedRows.length > 0 ? (
        <Section title={t('catalog.skippedTitle')} />
      ) : (
        <CatalogFormatGuide />
      )}
    </View>
  );

  return (
    <ScreenFrame
      title={t('catalog.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('catalog.import')}
          icon="cloud-upload-outline"
          isBusy={latestImport?.status === 'pending'}
          onPress={pickAndImportFile}
        />
      }
    >
      <CardList
        data={skippedRows}
        keyExtractor={({ sheet, row }) => `${sheet}:${row}`}
        renderItem={({ item: { sheet, row, reason } }) => (
          <RowCard title={joinDetails([sheet, t('catalog.row', { row })])}>
            <AppText variant="detail" color="muted">
              {reason}
            </AppText>
          </RowCard>
        )}
        ListHeaderComponent={header}
        onRefresh={summaryQuery.refetch}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
