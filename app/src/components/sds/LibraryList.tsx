import type { SdsLibraryEntry } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryEntries, useRemoveSheet } from '../../hooks/useSdsLibrary';
import { ConfirmSheet } from '../ConfirmSheet';
import { PagedList } from '../PagedList';
import { getEntryTitle, LibraryRow } from './LibraryRow';

interface LibraryListProps {
  searchText: string;
  onOpen: (entry: SdsLibraryEntry) => void;
}

export function LibraryList({ searchText, onOpen }: LibraryListProps): ReactElement {
  const { t } = useTranslation('sds');
  const query = useLibraryEntries(searchText);
  const removal = useRemoveSheet();
  const [entryToRemove, setEntryToRemove] = useState<SdsLibraryEntry | null>(null);
  const emptyKey = searchText ? 'noResults' : 'empty';

  function closeConfirmation(): void {
    setEntryToRemove(null);
    removal.reset();
  }

  return (
    <>
      <PagedList
        query={query}
        empty={{
          icon: searchText ? 'search-outline' : 'documents-outline',
          title: t(`library.${emptyKey}.title`),
          message: t(`library.${emptyKey}.message`),
        }}
        renderItem={(entry) => (
          <LibraryRow
            entry={entry}
            onOpen={() => onOpen(entry)}
            onRemove={() => setEntryToRemove(entry)}
          />
        )}
      />
      {entryToRemove && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('library.removal.title')}
          message={t('library.removal.message', { name: getEntryTitle(entryToRemove) })}
          confirmLabel={t('library.removal.confirm')}
          isBusy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(entryToRemove.id, { onSuccess: closeConfirmation })}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
