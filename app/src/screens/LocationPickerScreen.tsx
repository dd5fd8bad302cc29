import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, RowCard, ScreenFrame } from '../components';
import { LEVEL_ICONS } from '../components/locations/levelIcons';
import { LocationBreadcrumbs } from '../components/locations/LocationBreadcrumbs';
import { LocationList } from '../components/locations/LocationList';
import { useLocationChoice } from '../hooks/useLocationChoice';
import type { ScreenProps } from '../navigation/routes';

export function LocationPickerScreen({ navigation }: ScreenProps<'LocationPicker'>): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { title, browser, isDeepestLevel, choosableParent, chooseLocation } = useLocationChoice();
  const pressLocation = isDeepestLevel ? chooseLocation : browser.openLocation;

  return (
    <ScreenFrame
      title={browser.parent?.name ?? title}
      subtitle={browser.parent && title}
      isScrollable={false}
      onBack={browser.goUp}
      headerActions={
        browser.parent && (
          <IconButton
            icon="close"
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={navigation.goBack}
          />
        )
      }
      toolbar={browser.parent && <LocationBreadcrumbs browser={browser} />}
      footer={
        choosableParent && (
          <Button
            size="large"
            label={t(`locations.${choosableParent.level}.choose`)}
            onPress={() => chooseLocation(choosableParent)}
          />
        )
      }
    >
      <LocationList
        browser={browser}
        renderItem={(location) => (
          <RowCard
            icon={LEVEL_ICONS[location.level]}
            title={location.name}
            onPress={() => pressLocation(location)}
          />
        )}
      />
    </ScreenFrame>
  );
}
