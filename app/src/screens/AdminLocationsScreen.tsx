import type { Location } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, RowCard, ScreenFrame } from '../components';
import { LocationBreadcrumbs } from '../components/locations/LocationBreadcrumbs';
import { LocationList } from '../components/locations/LocationList';
import { DeleteLocationSheet, RenameLocationSheet } from '../components/locations/LocationSheets';
import { useLocationBrowser } from '../hooks/useLocationBrowser';

export function AdminLocationsScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const browser = useLocationBrowser();
  const [locationToRename, setLocationToRename] = useState<Location | null>(null);
  const [locationToDelete, setLocationToDelete] = useState<Location | null>(null);

  function renderLocation(location: Location): ReactElement {
    const { name, level } = location;
    return (
      <RowCard
        title={name}
        accessibilityLabel={name}
        subtitle={level === 'shelf' ? undefined : t(`locations.${level}.open`)}
        onPress={level === 'shelf' ? undefined : () => browser.openLocation(location)}
        actions={
          <>
            <IconButton
              icon="create-outline"
              label={t('locations.rename', { name })}
              onPress={() => setLocationToRename(location)}
            />
            <IconButton
              icon="trash-outline"
              label={t('locations.delete', { name })}
              onPress={() => setLocationToDelete(location)}
            />
          </>
        }
      />
    );
  }

  return (
    <ScreenFrame
      title={browser.parent?.name ?? t('locations.title')}
      subtitle={browser.parent && t('locations.title')}
      isScrollable={false}
      onBack={browser.goUp}
      toolbar={browser.parent && <LocationBreadcrumbs browser={browser} />}
    >
      <LocationList browser={browser} renderItem={renderLocation} />
      {locationToRename && (
        <RenameLocationSheet
          location={locationToRename}
          onClose={() => setLocationToRename(null)}
        />
      )}
      {locationToDelete && (
        <DeleteLocationSheet
          location={locationToDelete}
          onClose={() => setLocationToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
