import {
  containerStatusSchema,
  type ContainerStatus,
  type LocationSummary,
} from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, IconButton, PagedList, ScreenFrame, SearchInput } from '../components';
import { ContainerRow } from '../components/inventory/ContainerRow';
import { FilterBar } from '../components/inventory/FilterBar';
import { useContainerNavigation } from '../hooks/useContainerNavigation';
import { useContainerSearch } from '../hooks/useContainerQueries';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useStartSession } from '../hooks/useStartSession';

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const { openContainer, scanAndOpenContainer, isFindingSerial } = useContainerNavigation();
  const { isStarting, pickAndStartSession } = useStartSession();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<ContainerStatus>('active');
  const [location, setLocation] = useState<LocationSummary | null>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useContainerSearch({ q: searchText, status, locationId: location?.id });

  const isFiltered = searchText !== '' || status !== 'active' || location !== null;
  const emptyKey = isFiltered ? 'noMatches' : 'empty';
  const startAction = {
    label: t('sessions.start'),
    isBusy: isStarting,
    onPress: pickAndStartSession,
  };
  return (
    <ScreenFrame
      title={t('search.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="scan-outline"
          variant="secondary"
          label={t('search.scan')}
          isDisabled={isFindingSerial}
          onPress={scanAndOpenContainer}
        />
      }
      toolbar={
        <>
          <SearchInput
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={typedText}
            onChangeText={setTypedText}
          />
          <FilterBar location={location} onLocationChange={setLocation}>
            <FilterChips
              label={t('search.statusFilter')}
              options={containerStatusSchema.options.map((value) => ({
                value,
                label: t(`status.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </FilterBar>
        </>
      }
    >
      <PagedList
        // A new key resets the scroll position.
        key={[searchText, status, location?.id].join()}
        query={query}
        renderItem={(container) => (
          <ContainerRow container={container} onPress={() => openContainer(container)} />
        )}
        empty={{
          icon: isFiltered ? 'search-outline' : 'flask-outline',
          title: t(`search.${emptyKey}.title`),
          message: t(`search.${emptyKey}.message`),
          action: isFiltered ? undefined : startAction,
        }}
      />
    </ScreenFrame>
  );
}
