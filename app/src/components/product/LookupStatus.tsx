import type { ProductMatch } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import type { LookupState } from '../../hooks/useProductLookup';
import { describeError } from '../../i18n/describeError';
import { MatchList } from './MatchList';

interface LookupStatusProps {
  lookup: LookupState;
  selectedMatch: ProductMatch | undefined;
  onChoose: (match: ProductMatch) => void;
}

export function LookupStatus({
  lookup,
  selectedMatch,
  onChoose,
}: LookupStatusProps): ReactElement | null {
  const { t } = useTranslation(['product', 'common']);
  switch (lookup.kind) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <Banner
          tone="neutral"
          icon="search-outline"
          title={t('lookup.loadingTitle')}
          message={t('lookup.loadingMessage')}
        />
      );
    case 'found':
      return lookup.matches.length > 1 ? (
        <MatchList
          title={t('lookup.chooseTitle')}
          matches={lookup.matches}
          selectedMatch={selectedMatch}
          onChoose={onChoose}
        />
      ) : null;
    case 'queued':
      return <Banner icon="time-outline" message={t('lookup.queuedMessage')} />;
    case 'unknown':
      return (
        <Banner
          icon="help-circle-outline"
          title={t('lookup.unknownTitle')}
          message={t('lookup.unknownMessage')}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="attention"
          icon="cloud-offline-outline"
          title={describeError(lookup.error)}
          message={t('lookup.failedMessage')}
          action={{ label: t('common:actions.retry'), onPress: lookup.retry }}
        />
      );
  }
}
