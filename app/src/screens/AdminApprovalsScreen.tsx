import { approvalSchema, type Approval, type Product } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  ScreenFrame,
  SearchInput,
  type EmptyStateProps,
} from '../components';
import { ApprovalCard } from '../components/admin/ApprovalCard';
import { RejectProductSheet } from '../components/admin/RejectProductSheet';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useProductList } from '../hooks/useProductAdministration';
import type { ScreenProps } from '../navigation/routes';

export function AdminApprovalsScreen({ navigation }: ScreenProps<'AdminApprovals'>): ReactElement {
  const { t } = useTranslation('admin');
  const [approval, setApproval] = useState<Approval>('pending');
  const [typedText, setTypedText] = useState('');
  const [productToReject, setProductToReject] = useState<Product | null>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useProductList(approval, searchText);

  const emptyKey = searchText ? 'search' : approval;
  const empty: EmptyStateProps = {
    icon: searchText ? 'search-outline' : 'flask-outline',
    title: t(`approvals.empty.${emptyKey}.title`),
    message: t(`approvals.empty.${emptyKey}.message`),
  };

  return (
    <ScreenFrame
      title={t('approvals.title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchInput
            label={t('approvals.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
          <FilterChips
            label={t('approvals.filter')}
            options={approvalSchema.options.map((value) => ({
              value,
              label: t(`approvals.filters.${value}`),
            }))}
            value={approval}
            onChange={setApproval}
          />
        </>
      }
    >
      <PagedList
        key={approval}
        query={query}
        empty={empty}
        renderItem={(product) => (
          <ApprovalCard
            // Without a key, a recycled cell would inherit another product's pending approval.
            key={product.id}
            product={product}
            onReject={() => setProductToReject(product)}
            onEdit={() => navigation.navigate('AdminProduct', { productId: product.id })}
          />
        )}
      />
      {productToReject && (
        <RejectProductSheet product={productToReject} onClose={() => setProductToReject(null)} />
      )}
    </ScreenFrame>
  );
}
