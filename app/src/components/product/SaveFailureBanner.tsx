import { useNavigation } from '@react-navigation/native';
import { formatDuplicateSerialMessage } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import type { SaveFailure } from '../../hooks/useContainerSave';
import { describeError } from '../../i18n/describeError';
import { reopenSession } from '../../services/sessions';

interface SaveFailureBannerProps {
  failure: SaveFailure;
  sessionId: string;
  /** Receives the session now open at the location, which can be another one. */
  onReopened: (sessionId: string) => void;
}

export function SaveFailureBanner({
  failure,
  sessionId,
  onReopened,
}: SaveFailureBannerProps): ReactElement {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const reopening = useMutation({
    mutationFn: () => reopenSession(sessionId),
    onSuccess: (session) => onReopened(session.id),
  });

  switch (failure.outcome) {
    case 'duplicate_serial': {
      const { containerId, product, location } = failure;
      const action = containerId
        ? {
            label: t('save.openContainer'),
            onPress: () => navigation.navigate('ContainerDetail', { containerId }),
          }
        : undefined;
      const message =
        product && location
          ? formatDuplicateSerialMessage(product, location)
          : t('save.duplicateSerial');
      return <Banner tone="danger" message={message} action={action} />;
    }
    case 'product_rejected':
      return (
        <Banner
          tone="danger"
          title={t('match.rejectedTitle', { name: failure.product })}
          message={failure.reason ?? t('save.failed')}
        />
      );
    case 'session_completed':
      return (
        <Banner
          tone="danger"
          message={reopening.error ? describeError(reopening.error) : t('save.sessionCompleted')}
          action={{
            label: t('save.reopen'),
            onPress: reopening.mutate,
            isBusy: reopening.isPending,
          }}
        />
      );
    case 'not_stored':
      return <Banner tone="danger" message={t('save.notStored')} />;
    default:
      return <Banner tone="danger" message={t('save.failed')} />;
  }
}
