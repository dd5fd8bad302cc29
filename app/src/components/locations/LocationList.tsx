import type { Location } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../hooks/useCurrentUser';
import type { LocationBrowser } from '../../hooks/useLocationBrowser';
import type { ButtonAction } from '../Button';
import { PagedList } from '../PagedList';
import { Section } from '../Section';
import { LEVEL_ICONS } from './levelIcons';
import { AddLocationSheet } from './LocationSheets';

interface LocationListProps {
  browser: LocationBrowser;
  renderItem: (location: Location) => ReactElement;
}

/** The locations at the browser's level, with "Add" for admins. */
export function LocationList({ browser, renderItem }: LocationListProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const isAdmin = useIsAdmin();
  const [isAdding, setIsAdding] = useState(false);
  const { parent, level, query } = browser;
  const hasLocations = Boolean(query.data?.pages[0]?.items.length);
  // Shelves are optional, so a room without any does not block a member.
  const needsAdmin = !isAdmin && level !== 'shelf';
  const addAction: ButtonAction | undefined = isAdmin
    ? { label: t('common:actions.add'), icon: 'add', onPress: () => setIsAdding(true) }
    : undefined;

  return (
    <>
      <PagedList
        // The key resets the scroll offset when the parent changes.
        key={parent?.id}
        query={query}
        renderItem={renderItem}
        header={
          hasLocations ? (
            <Section title={t(`locations.${level}.heading`)} action={addAction} />
          ) : undefined
        }
        empty={{
          icon: LEVEL_ICONS[level],
          title: t(`locations.${level}.empty`),
          message: t(needsAdmin ? 'locations.askAdmin' : `locations.${level}.emptyHint`),
          action: addAction,
        }}
      />
      {isAdding && (
        <AddLocationSheet parent={parent} level={level} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
