import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getAppDependencies } from '../../config/appDependencies';
import { PDF_ZOOM } from '../../config/pdfView';
import { getApiUrl, getAuthHeaders } from '../../services/api';
import { defineStyles, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { LoadingState } from '../QueryStates';

export type PdfStatus = 'loading' | 'loaded' | 'failed';

interface SheetPagesProps {
  documentId: string;
  pageCount: number;
  status: PdfStatus;
  onStatusChange: (status: PdfStatus) => void;
}

/** The pages of a stored sheet, above a bar with the page number and zoom buttons. */
export function SheetPages({
  documentId,
  pageCount,
  status,
  onStatusChange,
}: SheetPagesProps): ReactElement {
  const { t } = useTranslation(['sds', 'common']);
  const styles = useStyles();
  const [pageNumber, setPageNumber] = useState(1);
  const [zoom, setZoom] = useState<number>(PDF_ZOOM.min);
  const { PdfView } = getAppDependencies();

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <EmptyState
          tone="attention"
          icon="document-outline"
          title={t('pages.failedTitle')}
          message={t('pages.failedMessage')}
          action={{ label: t('common:actions.retry'), onPress: () => onStatusChange('loading') }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.pages}>
        <PdfView
          // Always our own API and never the source's link, so the token reaches no other host.
          uri={getApiUrl(`/sds-documents/${documentId}/file`)}
          headers={getAuthHeaders()}
          zoom={zoom}
          onLoad={() => onStatusChange('loaded')}
          onPageChange={setPageNumber}
          onError={() => onStatusChange('failed')}
        />
        {status === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingState message={t('pages.loading')} />
          </View>
        )}
      </View>
      <View style={styles.bar}>
        <AppText variant="label" style={styles.pageNumber}>
          {t('pages.position', { pageNumber, pageCount })}
        </AppText>
        <IconButton
          icon="remove"
          label={t('pages.zoomOut')}
          isDisabled={zoom <= PDF_ZOOM.min}
          onPress={() => setZoom(zoom - PDF_ZOOM.step)}
        />
        <IconButton
          icon="add"
          label={t('pages.zoomIn')}
          isDisabled={zoom >= PDF_ZOOM.max}
          onPress={() => setZoom(zoom + PDF_ZOOM.step)}
        />
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  failure: { flexGrow: 1 },
  pages: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.neutral.tint,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  pageNumber: { flex: 1 },
}));
