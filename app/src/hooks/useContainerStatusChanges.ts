import type { Container } from '@reagentry/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { hasErrorCode } from '../services/apiResult';
import { disposeContainer, restoreContainer } from '../services/containers';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { useLocationPicker } from './useLocationPicker';

interface ContainerRestoreFlow {
  isRestoring: boolean;
  requestRestore: () => void;
}

export function useContainerDisposal(
  containerId: string,
): UseMutationResult<Container, Error, void> {
  const { t } = useTranslation('inventory');
  return useMutation({
    mutationFn: () => disposeContainer(containerId),
    onSuccess: () => showNotice({ message: t('dispose.done') }),
  });
}

/** Restores the container where it was or, if that location was deleted, where the user chooses. */
export function useContainerRestore(containerId: string): ContainerRestoreFlow {
  const { t } = useTranslation('inventory');
  const { pickLocation } = useLocationPicker();
  const restore = useMutation({
    mutationFn: (locationId: string | undefined) => restoreContainer(containerId, locationId),
    onSuccess: ({ location }) =>
      showNotice({ tone: 'success', message: t('restore.done', { location: location.name }) }),
  });

  function submitRestore(locationId?: string): void {
    restore.mutate(locationId, { onError: (error) => void handleError(error) });
  }

  async function handleError(error: Error): Promise<void> {
    if (!hasErrorCode(error, 'location_deleted')) return showErrorNotice(error);
    showNotice({ message: describeError(error) });
    const location = await pickLocation({ title: t('restore.pick'), levels: ['room', 'shelf'] });
    if (location) submitRestore(location.id);
  }

  return { isRestoring: restore.isPending, requestRestore: () => submitRestore() };
}
