import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, CardList, ConfirmSheet, EmptyState, ScreenFrame } from '../components';
import { ConflictCard } from '../components/scanning/ConflictCard';
import { useConflicts } from '../hooks/useConflicts';
import type { ScreenProps } from '../navigation/routes';
import type { ConflictGroup } from '../services/scanQueue/conflictGroups';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const { groups, readFailure, discardGroup, settleReadFailure } = useConflicts();
  const [groupToDiscard, setGroupToDiscard] = useState<ConflictGroup | null>(null);

  return (
    <ScreenFrame
      title={t('conflicts.title')}
      isScrollable={false}
      toolbar={
        readFailure && (
          <Banner
            tone="danger"
            title={t('unreadable.title')}
            message={t(`unreadable.${readFailure}.message`)}
            action={{ label: t(`unreadable.${readFailure}.action`), onPress: settleReadFailure }}
          />
        )
      }
    >
      {groups.length > 0 && (
        <CardList
          data={groups}
          keyExtractor={([{ scan }]) => scan.id}
          renderItem={({ item }) => <ConflictCard group={item} onDiscard={setGroupToDiscard} />}
        />
      )}
      {groups.length === 0 && !readFailure && (
        <EmptyState
          tone="success"
          icon="checkmark-done-outline"
          title={t('conflicts.emptyTitle')}
          message={t('conflicts.emptyMessage')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      )}
      {groupToDiscard && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('conflicts.discardTitle', { count: groupToDiscard.length })}
          message={t('conflicts.discardMessage', { count: groupToDiscard.length })}
          confirmLabel={t('conflicts.discardConfirm', { count: groupToDiscard.length })}
          onConfirm={() => {
            discardGroup(groupToDiscard);
            setGroupToDiscard(null);
          }}
          onClose={() => setGroupToDiscard(null)}
        />
      )}
    </ScreenFrame>
  );
}
