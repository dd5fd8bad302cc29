import { productRejectionSchema, type Product } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRejectProduct } from '../../hooks/useProductAdministration';
import { SingleFieldSheet } from '..';

interface RejectProductSheetProps {
  product: Product;
  onClose: () => void;
}

export function RejectProductSheet({ product, onClose }: RejectProductSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const rejection = useRejectProduct(product.id);
  return (
    <SingleFieldSheet
      isDestructive
      title={t('approvals.rejectTitle')}
      message={t('approvals.rejectMessage', { name: product.name })}
      field={{ label: t('approvals.reason'), hint: t('approvals.reasonHint'), multiline: true }}
      schema={productRejectionSchema.shape.reason}
      submitLabel={t('approvals.reject')}
      isBusy={rejection.isPending}
      error={rejection.error}
      onSubmit={(reason) => rejection.mutate({ reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
