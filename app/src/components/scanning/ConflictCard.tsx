import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConflictActions, useSessionLocationName } from '../../hooks/useConflicts';
import type { ConflictGroup } from '../../services/scanQueue/conflictGroups';
import { formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { describeConflict } from './describeConflict';

const MAX_LISTED_SERIALS = 3;

interface ConflictCardProps {
  group: ConflictGroup;
  onDiscard: (group: ConflictGroup) => void;
}

export function ConflictCard({ group, onDiscard }: ConflictCardProps): ReactElement {
  const { t } = useTranslation('scanning');
  const [{ sessionId, scan, preview, conflict }] = group;
  const { title, message } = describeConflict(conflict);
  const locationName = useSessionLocationName(sessionId);
  const actions = useConflictActions(group);
  const product = preview ? joinDetails([preview.productName, preview.size]) : conflict.product;
  const subject = group.length > 1 ? t('conflicts.scanCount', { count: group.length }) : product;
  const unlistedCount = group.length - MAX_LISTED_SERIALS;

  return (
    <Card>
      <Badge
        tone={conflict.outcome === 'product_rejected' ? 'danger' : 'attention'}
        icon="warning-outline"
        label={title}
      />
      <View accessible>
        {subject ? <AppText variant="heading">{subject}</AppText> : null}
        {group.slice(0, MAX_LISTED_SERIALS).map((record) => (
          <AppText key={record.scan.id} variant="code">
            {record.isUndone
              ? t('conflicts.undoOf', { serial: record.scan.serial })
              : record.scan.serial}
          </AppText>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="detail">{t('conflicts.moreScans', { count: unlistedCount })}</AppText>
        )}
        <AppText variant="detail" color="muted">
          {joinDetails([
            locationName,
            t('conflicts.scannedAt', { time: formatRecentTime(scan.scannedAt) }),
          ])}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {conflict.outcome === 'duplicate_serial' && (
        <AppText variant="detail" color="muted">
          {t('conflicts.duplicate_serial.hint')}
        </AppText>
      )}
      <ButtonRow>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant={actions.length > 1 ? 'secondary' : 'primary'}
          />
        ))}
        <Button
          variant="dangerSecondary"
          label={t('actions.discard')}
          onPress={() => onDiscard(group)}
        />
      </ButtonRow>
    </Card>
  );
}
