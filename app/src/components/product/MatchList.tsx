import type { ProductMatch } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ApprovalBadge, Badge, BadgeRow, RowCard } from '..';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';

interface MatchListProps {
  title: string;
  matches: ProductMatch[];
  selectedMatch?: ProductMatch;
  onChoose: (match: ProductMatch) => void;
}

export function MatchList({
  title,
  matches,
  selectedMatch,
  onChoose,
}: MatchListProps): ReactElement | null {
  const { t } = useTranslation('product');
  if (matches.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {matches.map((match, index) => (
        <RowCard
          key={match.productId ?? index}
          title={match.name}
          subtitle={joinDetails([match.manufacturer, match.size])}
          code={match.partNumber ?? undefined}
          trailing={
            match === selectedMatch && (
              <Badge tone="primary" icon="checkmark" label={t('match.selected')} />
            )
          }
          onPress={() => onChoose(match)}
        >
          {match.from === 'organization' && match.approval !== 'approved' && (
            <BadgeRow>
              <ApprovalBadge approval={match.approval} />
            </BadgeRow>
          )}
        </RowCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
