import type { SdsMatch } from '@reagentry/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNoticeAnchor } from '../../hooks/useNoticeAnchor';
import { useAcceptSheet, useRejectSheet } from '../../hooks/useProductSds';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmSheet } from '../ConfirmSheet';
import { useBottomClearance } from '../ScreenFrame';
import { MatchSummary } from './MatchSummary';
import { SheetPages, type PdfStatus } from './SheetPages';

/** A rejection is permanent, so the second tap of a double tap must not reach the next sheet. */
const DOUBLE_TAP_GUARD_MS = 600;

interface SheetReviewProps {
  productId: string;
  match: SdsMatch;
  rejectedCount: number;
}

/** One sheet with its two decisions. The parent keys it by document, which resets its state. */
export function SheetReview({ productId, match, rejectedCount }: SheetReviewProps): ReactElement {
  const { t } = useTranslation('sds');
  const paddingBottom = useBottomClearance();
  const rejection = useRejectSheet(productId);
  const acceptance = useAcceptSheet(productId);
  const [pdfStatus, setPdfStatus] = useState<PdfStatus>('loading');
  const [isTapGuardActive, setIsTapGuardActive] = useState(true);
  const [isConfirmingRejection, setIsConfirmingRejection] = useState(false);
  const [actionsHeight, setActionsHeight] = useState(0);
  const isCandidate = match.state === 'candidate';
  useNoticeAnchor(actionsHeight);

  useEffect(() => {
    const timer = setTimeout(() => setIsTapGuardActive(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  function rejectSheet(): void {
    setIsConfirmingRejection(false);
    rejection.mutate(match);
  }

  function requestRejection(): void {
    if (isCandidate && pdfStatus === 'loaded') rejectSheet();
    else setIsConfirmingRejection(true);
  }

  return (
    <>
      <MatchSummary match={match} rejectedCount={rejectedCount} />
      <SheetPages
        documentId={match.documentId}
        pageCount={match.pageCount}
        status={pdfStatus}
        onStatusChange={setPdfStatus}
      />
      <View
        style={[styles.actions, { paddingBottom }]}
        onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}
      >
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('actions.retry')}
            isBusy={rejection.isPending}
            isDisabled={isTapGuardActive || pdfStatus === 'loading' || acceptance.isPending}
            onPress={requestRejection}
          />
          {isCandidate && (
            <Button
              icon="checkmark"
              label={t('actions.accept')}
              isBusy={acceptance.isPending}
              isDisabled={pdfStatus !== 'loaded' || rejection.isPending}
              onPress={() => acceptance.mutate(match)}
            />
          )}
        </ButtonRow>
        {isCandidate && (
          <AppText variant="caption" color="muted" align="center">
            {t('rejection.hint')}
          </AppText>
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirmingRejection}
        isDestructive
        title={t('rejection.title')}
        message={
          isCandidate
            ? t('rejection.unopened')
            : t('rejection.accepted', { name: match.acceptedByName })
        }
        confirmLabel={t('rejection.confirm')}
        onConfirm={rejectSheet}
        onClose={() => setIsConfirmingRejection(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
