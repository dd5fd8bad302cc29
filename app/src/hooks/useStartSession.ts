import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { startSession } from '../services/sessions';
import { showErrorNotice } from '../stores/noticeStore';
import { useLocationPicker } from './useLocationPicker';
import { useTranslation } from 'react-i18next';

interface StartSessionFlow {
  isStarting: boolean;
  /** Asks for a room or shelf, then opens its session. */
  pickAndStartSession: () => void;
}

export function useStartSession(): StartSessionFlow {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { pickLocation } = useLocationPicker();
  const mutation = useMutation({
    mutationFn: startSession,
    onSuccess: (session) => navigation.navigate('Session', { sessionId: session.id }),
    onError: showErrorNotice,
  });

  async function pickAndStartSession(): Promise<void> {
    const location = await pickLocation({
      title: t('home.pickLocation'),
      levels: ['room', 'shelf'],
    });
    if (location) mutation.mutate(location.id);
  }

  return { isStarting: mutation.isPending, pickAndStartSession: () => void pickAndStartSession() };
}
