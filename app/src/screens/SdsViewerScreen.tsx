import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LoadingState, ScreenFrame } from '../components';
import { AttachmentConfirmSheet } from '../components/sds/AttachmentConfirmSheet';
import { SearchStatus } from '../components/sds/SearchStatus';
import { SheetReview } from '../components/sds/SheetReview';
import { useIsAdmin } from '../hooks/useCurrentUser';
import { useEditableProduct } from '../hooks/useProductAdministration';
import { restartSdsSearch, useProductSds } from '../hooks/useProductSds';
import { useSheetAttachment } from '../hooks/useSheetAttachment';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../utils/text';

export function SdsViewerScreen({ route }: ScreenProps<'SdsViewer'>): ReactElement {
  const { productId } = route.params;
  const { t } = useTranslation('sds');
  const isAdmin = useIsAdmin();
  const product = useEditableProduct(productId).data;
  const query = useProductSds(productId);
  const attachment = useSheetAttachment(productId);
  const isSheetShown = Boolean(query.data?.match) && !attachment.isUploading;

  function renderBody(): ReactElement {
    if (attachment.isUploading) return <LoadingState message={t('attachment.uploading')} />;
    if (query.data?.match) {
      const { match, rejectedCount } = query.data;
      return (
        <SheetReview
          key={match.documentId}
          productId={productId}
          match={match}
          rejectedCount={rejectedCount}
        />
      );
    }
    return (
      <SearchStatus
        query={query}
        onRetry={() => restartSdsSearch(productId)}
        onAttach={isAdmin ? attachment.pickAndAttach : undefined}
      />
    );
  }

  return (
    <ScreenFrame
      title={product?.name ?? t('title')}
      subtitle={joinDetails([product?.manufacturer, product?.partNumber])}
      isScrollable={!isSheetShown}
      headerActions={
        isAdmin &&
        isSheetShown && (
          <IconButton
            variant="secondary"
            icon="attach"
            label={t('actions.attach')}
            onPress={attachment.pickAndAttach}
          />
        )
      }
    >
      {renderBody()}
      {attachment.warning && (
        <AttachmentConfirmSheet
          warning={attachment.warning}
          onConfirm={attachment.confirmAttachment}
          onClose={attachment.cancelAttachment}
        />
      )}
    </ScreenFrame>
  );
}
