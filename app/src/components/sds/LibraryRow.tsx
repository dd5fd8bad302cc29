import type { SdsLibraryEntry } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Badge } from '../Badge';
import { BadgeRow } from '../BadgeRow';
import { IconButton } from '../IconButton';
import { RowCard } from '../RowCard';
import { SignalWordBadge } from './SignalWordBadge';

const MAX_LISTED_PART_NUMBERS = 2;

interface LibraryRowProps {
  entry: SdsLibraryEntry;
  onOpen: () => void;
  onRemove: () => void;
}

export function getEntryTitle({ productName, filename }: SdsLibraryEntry): string {
  return productName ?? filename;
}

/** "A18-1, A18-4 +7": some sheets list dozens of packs. */
function formatPartNumbers(partNumbers: string[]): string {
  const listed = partNumbers.slice(0, MAX_LISTED_PART_NUMBERS).join(', ');
  const omittedCount = partNumbers.length - MAX_LISTED_PART_NUMBERS;
  return omittedCount > 0 ? `${listed} +${omittedCount}` : listed;
}

export function LibraryRow({ entry, onOpen, onRemove }: LibraryRowProps): ReactElement {
  const { t } = useTranslation('sds');
  const { isSds, revisionDate, language, acceptedCount } = entry;
  const title = getEntryTitle(entry);
  const languageNames: Record<string, string> = t('languages', { returnObjects: true });
  return (
    <RowCard
      title={title}
      subtitle={joinDetails([entry.manufacturer, language && languageNames[language]])}
      code={formatPartNumbers(entry.partNumbers)}
      onPress={onOpen}
      actions={
        acceptedCount === 0 && (
          <IconButton
            icon="trash-outline"
            label={t('library.remove', { name: title })}
            onPress={onRemove}
          />
        )
      }
    >
      <BadgeRow>
        <SignalWordBadge signalWord={entry.signalWord} />
        {revisionDate !== null && (
          <Badge label={t('revised', { date: formatDate(revisionDate) })} />
        )}
        {isSds === false && <Badge tone="attention" label={t('library.notSds')} />}
        {isSds === null && <Badge tone="attention" label={t('library.noText')} />}
        {acceptedCount > 0 && (
          <Badge tone="success" label={t('library.acceptedCount', { count: acceptedCount })} />
        )}
      </BadgeRow>
    </RowCard>
  );
}
