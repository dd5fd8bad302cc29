import type { Product, ProductBarcode } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, RowCard, Section } from '..';
import { useOtherBarcodes, useUnlinkBarcode } from '../../hooks/useProductBarcodes';

/** Lets an admin remove a barcode that a counter linked to `product` by mistake. */
export function OtherBarcodes({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation('product');
  const links = useOtherBarcodes(product);
  if (links.length === 0) return null;
  return (
    <Section title={t('otherBarcodes.title')}>
      {links.map((link) => (
        <BarcodeRow key={link.id} product={product} link={link} />
      ))}
    </Section>
  );
}

function BarcodeRow({ product, link }: { product: Product; link: ProductBarcode }): ReactElement {
  const { t } = useTranslation('product');
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useUnlinkBarcode(product.id);
  const { barcode } = link;
  return (
    <>
      <RowCard
        icon="barcode-outline"
        title={barcode}
        actions={
          <IconButton
            icon="trash-outline"
            label={t('otherBarcodes.remove', { barcode })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isBusy={unlink.isPending}
        error={unlink.error}
        title={t('otherBarcodes.confirmTitle')}
        message={t('otherBarcodes.confirmMessage', { barcode, name: product.name })}
        confirmLabel={t('otherBarcodes.confirm')}
        onConfirm={() => unlink.mutate(link.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
