import type { RosterEntry } from '@reagentry/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalBadge, AppText, Badge, BadgeRow, IconButton, RowCard } from '..';
import type { RosterViewEntry } from '../../services/roster/rosterView';
import { formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { CATEGORY_APPEARANCES } from './categoryAppearances';

interface RosterRowProps {
  entry: RosterViewEntry;
  onOpen: () => void;
  onUndo?: () => void;
}

function describeLocation(t: TFunction<'session'>, entry: RosterEntry): string {
  if (entry.category === 'not_seen') return t('entry.expectedAt', { location: entry.locationName });
  return joinDetails([
    entry.movedFromName && t('entry.movedFrom', { location: entry.movedFromName }),
    entry.isElsewhere ? t('entry.nowAt', { location: entry.locationName }) : null,
  ]);
}

export function RosterRow({ entry, onOpen, onUndo }: RosterRowProps): ReactElement {
  const { t } = useTranslation('session');
  const { serial, category, scannedAt, scannedByName } = entry;
  const locationText = describeLocation(t, entry);

  return (
    <RowCard
      title={entry.productName}
      onPress={entry.source === 'server' ? onOpen : undefined}
      actions={
        onUndo && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('undo.action', { serial })}
            onPress={onUndo}
          />
        )
      }
    >
      <AppText variant="detail" color="muted">
        <AppText variant="code" color="muted">
          {serial}
        </AppText>
        {entry.size ? ` · ${entry.size}` : null}
      </AppText>
      {scannedAt !== null && (
        <AppText variant="detail" color="muted">
          {joinDetails([scannedByName, formatRecentTime(scannedAt)])}
        </AppText>
      )}
      <BadgeRow>
        {entry.source !== 'unchecked_scan' && (
          <Badge {...CATEGORY_APPEARANCES[category]} label={t(`filters.${category}`)} />
        )}
        {locationText !== '' && <AppText variant="detail">{locationText}</AppText>}
        {entry.isQueued && (
          <Badge tone="attention" icon="cloud-upload-outline" label={t('entry.queued')} />
        )}
        {entry.isDisposed && (
          <Badge tone="danger" icon="trash-outline" label={t('entry.disposed')} />
        )}
        {entry.approval !== 'approved' && <ApprovalBadge approval={entry.approval} />}
      </BadgeRow>
    </RowCard>
  );
}
