import { nameSchema, type LocationLevel, type LocationSummary } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateLocation,
  useDeleteLocation,
  useRenameLocation,
} from '../../hooks/useLocationMutations';
import { formatLocationPath } from '../../utils/text';
import { ConfirmSheet } from '../ConfirmSheet';
import { SingleFieldSheet } from '../SingleFieldSheet';

interface AddLocationSheetProps {
  parent: LocationSummary | undefined;
  level: LocationLevel;
  onClose: () => void;
}

export function AddLocationSheet({ parent, level, onClose }: AddLocationSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const creation = useCreateLocation();
  return (
    <SingleFieldSheet
      title={t(`locations.${level}.add`)}
      message={parent && t('locations.parent', { path: formatLocationPath(parent.path) })}
      field={{ label: t('locations.name'), autoCapitalize: 'words' }}
      schema={nameSchema}
      submitLabel={t('common:actions.save')}
      isBusy={creation.isPending}
      error={creation.error}
      onSubmit={(name) =>
        creation.mutate({ parentId: parent?.id ?? null, level, name }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

interface LocationSheetProps {
  location: LocationSummary;
  onClose: () => void;
}

export function RenameLocationSheet({ location, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const renaming = useRenameLocation(location.id);
  return (
    <SingleFieldSheet
      title={t(`locations.${location.level}.rename`)}
      field={{ label: t('locations.name'), autoCapitalize: 'words' }}
      schema={nameSchema}
      initialValue={location.name}
      submitLabel={t('common:actions.save')}
      isBusy={renaming.isPending}
      error={renaming.error}
      onSubmit={(name) => renaming.mutate({ name }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function DeleteLocationSheet({ location, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const deletion = useDeleteLocation(location.id);
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('locations.deleteTitle', { name: location.name })}
      message={t('locations.deleteMessage')}
      confirmLabel={t('common:actions.delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
