import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList, EmptyState } from '..';
import type { SessionRoster } from '../../hooks/useSessionRoster';
import type { RosterViewEntry } from '../../services/roster/rosterView';
import { filterRoster, type RosterFilter } from '../../services/rosterFilters';
import { SPACING } from '../../theme';
import { RosterFilterBar } from './RosterFilterBar';
import { RosterRow } from './RosterRow';

interface RosterListProps {
  roster: Pick<SessionRoster, 'entries' | 'tally' | 'refresh'>;
  /** Scrolls with the rows, above the filters. */
  header: ReactNode;
  onOpen: (entry: RosterViewEntry) => void;
  /** Omit it to hide the undo buttons. */
  onUndo?: (entry: RosterViewEntry) => void;
}

export function RosterList({ roster, header, onOpen, onUndo }: RosterListProps): ReactElement {
  const { t } = useTranslation('session');
  const [filter, setFilter] = useState<RosterFilter>('counted');
  const entries = useMemo(() => filterRoster(roster.entries, filter), [roster.entries, filter]);

  return (
    <CardList
      data={entries}
      keyExtractor={(entry) => entry.serial}
      onRefresh={roster.refresh}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <RosterFilterBar tally={roster.tally} value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={filter === 'not_seen' ? 'checkmark-done' : 'flask-outline'}
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
        />
      }
      renderItem={({ item }) => (
        <RosterRow
          entry={item}
          onOpen={() => onOpen(item)}
          onUndo={onUndo && item.category !== 'not_seen' ? () => onUndo(item) : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
