import type { ProductMatch } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ApprovalBadge, BadgeRow, Banner, RowCard } from '..';
import { useIsAdmin } from '../../hooks/useCurrentUser';

const SOURCE_ICONS = {
  organization: 'flask-outline',
  catalog: 'book-outline',
  provider: 'globe-outline',
} as const;

interface MatchSummaryProps {
  match: ProductMatch;
  isEdited: boolean;
  onUndoEdits: () => void;
}

/** Says where the form's details came from, and what the organization already holds of them. */
export function MatchSummary({ match, isEdited, onUndoEdits }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation('product');
  const isAdmin = useIsAdmin();
  const isStored = match.from === 'organization';

  // A rejection holds for the code whatever is typed, but a suggestion can be typed over.
  const isReplacedSuggestion = isEdited && match.matchedBy === 'text';
  if (isStored && match.rejectReason !== null && !isReplacedSuggestion) {
    return (
      <Banner
        tone="danger"
        title={t('match.rejectedTitle', { name: match.name })}
        message={match.rejectReason}
      />
    );
  }
  if (isStored && isEdited) {
    return (
      <Banner
        tone="attention"
        icon="create-outline"
        title={t('match.editedTitle')}
        message={t('match.editedMessage', { name: match.name })}
        action={{ label: t('match.undoEdits'), onPress: onUndoEdits }}
      />
    );
  }

  const newProductText = t(isAdmin ? 'match.newProduct' : 'match.newPendingProduct');
  return (
    <RowCard icon={SOURCE_ICONS[match.from]} title={match.name} subtitle={t(`match.${match.from}`)}>
      <AppText variant="detail" color="muted">
        {isStored ? t('match.containerCount', { count: match.containerCount }) : newProductText}
      </AppText>
      {match.matchedBy === 'partNumber' && (
        <AppText variant="detail" color="attention">
          {t('match.byPartNumber')}
        </AppText>
      )}
      {isStored && (
        <BadgeRow>
          <ApprovalBadge approval={match.approval} />
        </BadgeRow>
      )}
    </RowCard>
  );
}
