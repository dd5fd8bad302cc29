import type { Container } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet } from '..';
import { useContainerMove } from '../../hooks/useContainerMove';
import { useContainerDisposal, useContainerRestore } from '../../hooks/useContainerStatusChanges';

interface ContainerActionsProps {
  container: Container;
  sessionId?: string;
}

export function ContainerActions({ container, sessionId }: ContainerActionsProps): ReactElement {
  if (container.status === 'disposed') return <RestoreButton container={container} />;
  return (
    <ButtonRow>
      <MoveButton container={container} sessionId={sessionId} />
      <DisposeButton container={container} />
    </ButtonRow>
  );
}

function MoveButton({ container, sessionId }: ContainerActionsProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { offeredLocation, ...move } = useContainerMove(container, sessionId);
  return (
    <>
      <Button
        variant="secondary"
        icon="swap-horizontal-outline"
        label={t('move.action')}
        isBusy={move.isMoving}
        onPress={move.pickDestination}
      />
      {offeredLocation && (
        <ConfirmSheet
          isOpen
          title={t('move.title', { location: offeredLocation.name })}
          message={t('move.message', { location: offeredLocation.name })}
          confirmLabel={t('move.confirm')}
          isBusy={move.isMoving}
          error={move.offerError}
          onConfirm={() => move.acceptOffer(offeredLocation)}
          onClose={move.declineOffer}
        />
      )}
    </>
  );
}

function DisposeButton({ container }: ContainerActionsProps): ReactElement {
  const { t } = useTranslation('inventory');
  const disposal = useContainerDisposal(container.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    disposal.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t('dispose.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('dispose.title')}
        message={t('dispose.message', { serial: container.serial })}
        confirmLabel={t('dispose.confirm')}
        isBusy={disposal.isPending}
        error={disposal.error}
        onConfirm={() => disposal.mutate()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function RestoreButton({ container }: ContainerActionsProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { isRestoring, requestRestore } = useContainerRestore(container.id);
  return (
    <Button
      variant="secondary"
      icon="refresh-outline"
      label={t('restore.action')}
      isBusy={isRestoring}
      onPress={requestRestore}
    />
  );
}
