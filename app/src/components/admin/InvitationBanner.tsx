import type { ManagedUser } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResendInvitation } from '../../hooks/useUserAdministration';
import { Banner } from '..';

export function InvitationBanner({ user }: { user: ManagedUser }): ReactElement {
  const { t } = useTranslation('admin');
  const resending = useResendInvitation(user);
  return (
    <Banner
      tone="attention"
      icon="mail-unread-outline"
      title={t('users.invitationPending')}
      message={t('users.invitationHint')}
      action={{ label: t('users.resend'), isBusy: resending.isPending, onPress: resending.mutate }}
    />
  );
}
