import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  DetailRow,
  FilterChips,
  ScreenFrame,
  Section,
  SwitchRow,
} from '../components';
import { useAuthState } from '../hooks/useAuthState';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useQueueCounts } from '../hooks/useScanQueue';
import { signOut } from '../services/auth';
import { THEME_SETTINGS, updatePreferences, usePreferencesStore } from '../stores/preferencesStore';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const user = useCurrentUser();
  const { credentials } = useAuthState();
  const preferences = usePreferencesStore();
  const { queuedCount, conflictCount } = useQueueCounts();
  const unsyncedCount = queuedCount + conflictCount;
  const signOutMutation = useMutation({ mutationFn: signOut });
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <ScreenFrame title={t('tabs.Account')}>
      <Card>
        <AppText variant="title">{user.name}</AppText>
        <DetailRow label={t('signIn.email')} value={user.email} />
        <DetailRow label={t('profile.organization')} value={credentials?.organizationName} />
        <DetailRow label={t('profile.role')} value={t(`common:roles.${user.role}`)} />
      </Card>
      <Section title={t('preferences.theme')}>
        <FilterChips
          label={t('preferences.theme')}
          options={THEME_SETTINGS.map((value) => ({
            value,
            label: t(`preferences.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </Section>
      <Section title={t('preferences.scanFeedback')}>
        <Card>
          <SwitchRow
            icon="volume-medium-outline"
            label={t('preferences.sound')}
            value={preferences.isSoundEnabled}
            onChange={(isSoundEnabled) => updatePreferences({ isSoundEnabled })}
          />
          <SwitchRow
            icon="phone-portrait-outline"
            label={t('preferences.vibration')}
            value={preferences.isVibrationEnabled}
            onChange={(isVibrationEnabled) => updatePreferences({ isVibrationEnabled })}
          />
        </Card>
      </Section>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isBusy={signOutMutation.isPending}
        error={signOutMutation.error}
        onConfirm={() => signOutMutation.mutate()}
        onClose={() => setIsConfirmingSignOut(false)}
      >
        {unsyncedCount > 0 && (
          <Banner tone="attention" message={t('signOut.queuedScans', { count: unsyncedCount })} />
        )}
      </ConfirmSheet>
    </ScreenFrame>
  );
}
