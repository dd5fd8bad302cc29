import type { Product } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApproveProduct } from '../../hooks/useProductAdministration';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';
import { AppText, Button, ButtonRow, Card, IconButton } from '..';

interface ApprovalCardProps {
  product: Product;
  onReject: () => void;
  onEdit: () => void;
}

export function ApprovalCard({ product, onReject, onEdit }: ApprovalCardProps): ReactElement {
  const { t } = useTranslation('admin');
  const approval = useApproveProduct(product.id);
  const { name, rejectReason } = product;
  const codes = joinDetails([product.partNumber, product.barcode]);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail" color="muted">
            {joinDetails([product.manufacturer, product.size])}
          </AppText>
          {codes ? (
            <AppText variant="code" color="muted" numberOfLines={2}>
              {codes}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="create-outline"
          variant="secondary"
          label={t('approvals.editProduct', { name })}
          onPress={onEdit}
        />
      </View>
      {rejectReason ? (
        <AppText variant="detail" color="danger">
          {t('approvals.rejectedBecause', { reason: rejectReason })}
        </AppText>
      ) : null}
      <ButtonRow>
        {product.approval !== 'rejected' && (
          <Button
            variant="dangerSecondary"
            label={t('approvals.reject')}
            accessibilityLabel={t('approvals.rejectProduct', { name })}
            isDisabled={approval.isPending}
            onPress={onReject}
          />
        )}
        {product.approval !== 'approved' && (
          <Button
            variant={product.approval === 'pending' ? 'primary' : 'secondary'}
            label={t('approvals.approve')}
            accessibilityLabel={t('approvals.approveProduct', { name })}
            isBusy={approval.isPending}
            onPress={approval.mutate}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
