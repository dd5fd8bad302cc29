import { useNavigation } from '@react-navigation/native';
import { productInputSchema, type Product } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ApprovalBadge,
  Banner,
  Button,
  ControlledTextField,
  DiscardSheet,
  ErrorBanner,
  QueryFallback,
  ScreenFrame,
} from '../components';
import { OtherBarcodes } from '../components/product/OtherBarcodes';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useEditableProduct, useUpdateProduct } from '../hooks/useProductAdministration';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';

export function AdminProductScreen({ route }: ScreenProps<'AdminProduct'>): ReactElement {
  const { t } = useTranslation('admin');
  const query = useEditableProduct(route.params.productId);
  if (query.data) return <ProductEditor product={query.data} />;
  return (
    <ScreenFrame title={t('product.title')}>
      <QueryFallback query={query} />
    </ScreenFrame>
  );
}

function ProductEditor({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['admin', 'common', 'product']);
  const navigation = useNavigation();
  const update = useUpdateProduct(product.id);
  const { control, formState, handleSubmit } = useSchemaForm(productInputSchema, {
    defaultValues: product,
  });
  const { discardPrompt, allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((input) =>
    update.mutate(input, {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    }),
  );

  return (
    <ScreenFrame
      title={t('product.title')}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button label={t('common:actions.save')} isBusy={update.isPending} onPress={submitForm} />
        </>
      }
    >
      <ApprovalBadge approval={product.approval} />
      <ControlledTextField control={control} name="name" label={t('product.name')} />
      <ControlledTextField
        control={control}
        name="manufacturer"
        label={t('product.manufacturer')}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="size"
        label={t('product.size')}
        placeholder={t('product:fields.optional')}
        autoCapitalize="none"
      />
      <ControlledTextField
        control={control}
        name="partNumber"
        label={t('product.partNumber')}
        placeholder={t('product:fields.optional')}
        autoCapitalize="characters"
        isCode
      />
      <ControlledTextField
        control={control}
        name="barcode"
        label={t('product.barcode')}
        placeholder={t('product:fields.optional')}
        autoCapitalize="none"
        isCode
      />
      <OtherBarcodes product={product} />
      <Banner message={t('product.effect')} />
      <DiscardSheet {...discardPrompt} />
    </ScreenFrame>
  );
}
