import { useNavigation } from '@react-navigation/native';
import type { Container, LocationSummary } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../navigation/routes';
import { hasErrorCode } from '../services/apiResult';
import { moveContainer } from '../services/containers';
import { startSession } from '../services/sessions';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { useLocationPicker } from './useLocationPicker';

export interface ContainerMoveFlow {
  /** The chosen location, while the offer to count the container there awaits an answer. */
  offeredLocation: LocationSummary | null;
  isMoving: boolean;
  offerError: Error | null;
  pickDestination: () => void;
  acceptOffer: (location: LocationSummary) => void;
  declineOffer: () => void;
}

/**
 * A move needs an open session. It uses `sessionId` if that session is open, and otherwise offers
 * to count the container into a session at the destination.
 */
export function useContainerMove(container: Container, sessionId?: string): ContainerMoveFlow {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation<StackNavigation>();
  const { pickLocation } = useLocationPicker();
  const [offeredLocation, setOfferedLocation] = useState<LocationSummary | null>(null);

  const move = useMutation({
    mutationFn: async (target: { locationId: string; sessionId?: string }) => {
      const { locationId } = target;
      const openSessionId = target.sessionId ?? (await startSession(locationId)).id;
      const moved = await moveContainer(container.id, { locationId, sessionId: openSessionId });
      return { locationName: moved.location.name, openSessionId };
    },
    onSuccess: ({ locationName, openSessionId }) => {
      const openSession = (): void => navigation.push('Session', { sessionId: openSessionId });
      setOfferedLocation(null);
      showNotice({
        tone: 'success',
        message: t('move.done', { location: locationName }),
        action:
          openSessionId === sessionId
            ? undefined
            : { label: t('move.openSession'), onPress: openSession },
      });
    },
  });

  function offerLocation(location: LocationSummary): void {
    move.reset();
    setOfferedLocation(location);
  }

  async function pickDestination(): Promise<void> {
    const location = await pickLocation({ title: t('move.pick'), levels: ['room', 'shelf'] });
    if (!location) return;
    if (location.id === container.locationId) {
      showNotice({ message: t('move.alreadyThere', { location: location.name }) });
    } else if (sessionId) {
      const onError = (error: Error): void =>
        hasErrorCode(error, 'session_completed') ? offerLocation(location) : showErrorNotice(error);
      move.mutate({ locationId: location.id, sessionId }, { onError });
    } else {
      offerLocation(location);
    }
  }

  return {
    offeredLocation,
    isMoving: move.isPending,
    offerError: move.error,
    pickDestination: () => void pickDestination(),
    acceptOffer: (location) => move.mutate({ locationId: location.id }),
    declineOffer: () => setOfferedLocation(null),
  };
}
