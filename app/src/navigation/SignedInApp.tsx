import type { User } from '@reagentry/domain';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useCurrentUserRefresh } from '../hooks/useCurrentUserRefresh';
import { getPersistOptions, queryClient } from '../services/queryClient';
import { MailJobNotices } from './MailJobNotices';
import { RootNavigator } from './RootNavigator';
import { SignedInServices } from './SignedInServices';
import { useFormDraftReopening } from './useFormDraftReopening';

export function SignedInApp({ user }: { user: User }): ReactElement {
  useCurrentUserRefresh();
  useFormDraftReopening(user.id);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions(user.id)}>
      <CurrentUserContext value={user}>
        <SignedInServices />
        <MailJobNotices />
        <RootNavigator role={user.role} />
      </CurrentUserContext>
    </PersistQueryClientProvider>
  );
}
