import type { ManagedUser } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Button, PagedList, RowCard, ScreenFrame } from '../components';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useUserList } from '../hooks/useUserAdministration';
import type { ScreenProps } from '../navigation/routes';

export function AdminUsersScreen({ navigation }: ScreenProps<'AdminUsers'>): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const currentUser = useCurrentUser();
  const query = useUserList();

  function renderUser({ id, name, email, role, hasPassword }: ManagedUser): ReactElement {
    return (
      <RowCard
        title={id === currentUser.id ? t('users.self', { name }) : name}
        subtitle={email}
        trailing={
          <Badge
            tone={role === 'admin' ? 'primary' : 'neutral'}
            label={t(`common:roles.${role}`)}
          />
        }
        onPress={() => navigation.navigate('AdminUser', { userId: id })}
      >
        {!hasPassword && (
          <AppText variant="detail" color="attention">
            {t('users.invitationPending')}
          </AppText>
        )}
      </RowCard>
    );
  }

  return (
    <ScreenFrame
      title={t('users.title')}
      isScrollable={false}
      footer={
        <Button
          icon="person-add-outline"
          label={t('users.add')}
          onPress={() => navigation.navigate('AdminUser')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderUser}
        empty={{ icon: 'people-outline', title: t('users.empty') }}
      />
    </ScreenFrame>
  );
}
