import type { SdsMatch } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { BadgeRow } from '../BadgeRow';
import { SignalWordBadge } from './SignalWordBadge';

interface MatchSummaryProps {
  match: SdsMatch;
  rejectedCount: number;
}

/** Why this sheet is shown, where it came from and who accepted it. It scrolls at large text sizes. */
export function MatchSummary({ match, rejectedCount }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation('sds');
  const { matchedBy, revisionDate, acceptedByName, acceptedAt } = match;
  const isWeakMatch = matchedBy === 'name' || matchedBy === 'unchecked';
  return (
    <ScrollView style={styles.summary} contentContainerStyle={styles.content} bounces={false}>
      <BadgeRow>
        <SignalWordBadge signalWord={match.signalWord} />
        {match.state === 'accepted' ? (
          <Badge tone="success" icon="checkmark-circle" label={t('match.accepted')} />
        ) : (
          <Badge tone="primary" icon="help-circle-outline" label={t('match.candidate')} />
        )}
        {isWeakMatch && <Badge tone="attention" label={t(`match.weaknesses.${matchedBy}`)} />}
        {rejectedCount > 0 && <Badge label={t('match.rejectedCount', { count: rejectedCount })} />}
      </BadgeRow>
      <AppText variant="label" style={styles.reason}>
        {t(`match.reasons.${matchedBy}`, { value: match.matchedValue })}
      </AppText>
      <AppText variant="detail" color="muted">
        {joinDetails([
          match.source,
          revisionDate && t('revised', { date: formatDate(revisionDate) }),
        ])}
      </AppText>
      {acceptedAt !== null && (
        <AppText variant="detail" color="muted">
          {t('match.acceptedBy', { name: acceptedByName, date: formatDate(acceptedAt) })}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, maxHeight: '40%' },
  content: { gap: 2, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  reason: { marginTop: SPACING.xs },
});
