import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, RowCard, ScreenFrame, Section } from '../components';
import { useProductList } from '../hooks/useProductAdministration';
import type { ScreenProps } from '../navigation/routes';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation('admin');
  const pendingProducts = useProductList('pending');
  const firstPage = pendingProducts.data?.pages[0];
  const count = firstPage?.items.length ?? 0;
  const pendingLabel = t(firstPage?.nextCursor ? 'home.pendingAtLeast' : 'home.pending', {
    count,
  });

  return (
    <ScreenFrame title={t('home.title')} onRefresh={pendingProducts.refetch}>
      <Section title={t('home.chemicals')}>
        <RowCard
          icon="checkmark-done-outline"
          title={t('approvals.title')}
          subtitle={t('home.approvalsHint')}
          trailing={count > 0 && <Badge tone="attention" label={pendingLabel} />}
          onPress={() => navigation.navigate('AdminApprovals')}
        />
        <RowCard
          icon="barcode-outline"
          title={t('home.catalog')}
          subtitle={t('home.catalogHint')}
          onPress={() => navigation.navigate('AdminCatalog')}
        />
        <RowCard
          icon="documents-outline"
          title={t('home.sdsLibrary')}
          subtitle={t('home.sdsLibraryHint')}
          onPress={() => navigation.navigate('AdminSdsLibrary')}
        />
      </Section>
      <Section title={t('home.organization')}>
        <RowCard
          icon="business-outline"
          title={t('locations.title')}
          subtitle={t('home.locationsHint')}
          onPress={() => navigation.navigate('AdminLocations')}
        />
        <RowCard
          icon="people-outline"
          title={t('users.title')}
          subtitle={t('home.usersHint')}
          onPress={() => navigation.navigate('AdminUsers')}
        />
      </Section>
    </ScreenFrame>
  );
}
