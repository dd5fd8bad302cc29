import { useNavigation } from '@react-navigation/native';
import {
  catalogImportResultSchema,
  catalogSummarySchema,
  LIMITS,
  type CatalogImportResult,
  type CatalogSummary,
} from '@reagentry/domain';
import {
  useMutation,
  useMutationState,
  useQuery,
  type MutationState,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchApi } from '../services/api';
import { pickFile, type PickedFile } from '../services/filePicker';
import { invalidateResources } from '../services/invalidateResources';
import { showErrorNotice, showNotice } from '../stores/noticeStore';

export const MAX_CATALOG_MEGABYTES = LIMITS.catalogBytes / 1024 ** 2;

const IMPORT_MUTATION_KEY = ['catalog', 'import'];

// Android's file providers report a CSV file under any of the first five types.
const CATALOG_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export type CatalogImportState = MutationState<CatalogImportResult, Error, PickedFile>;

interface CatalogImport {
  /** Outlives the screen, so that the user can leave during an import and come back. */
  latestImport: CatalogImportState | undefined;
  uploadedFraction: number;
  pickAndImportFile: () => void;
}

export function useCatalogSummary(): UseQueryResult<CatalogSummary> {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: ({ signal }) => fetchApi({ path: '/catalog', signal }, catalogSummarySchema),
  });
}

export function useCatalogImport(): CatalogImport {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const [uploadedFraction, setUploadedFraction] = useState(1);
  const imports = useMutationState<CatalogImportState>({
    filters: { mutationKey: IMPORT_MUTATION_KEY },
  });

  const { mutate: uploadFile } = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: ({ file }: PickedFile) => {
      const upload = { file, onProgress: setUploadedFraction };
      return fetchApi({ method: 'POST', path: '/catalog', upload }, catalogImportResultSchema);
    },
    onMutate: () => setUploadedFraction(0),
    onSuccess: () => invalidateResources('catalog', 'products'),
    onSettled: (result, error) => {
      if (navigation.isFocused()) return;
      if (!result) return showErrorNotice(error);
      showNotice({ message: t('catalog.notice', { ...result, skipped: result.skipped.length }) });
    },
  });

  function importFile(pickedFile: PickedFile | null): void {
    if (!pickedFile) return;
    if ((pickedFile.byteCount ?? 0) <= LIMITS.catalogBytes) return uploadFile(pickedFile);
    const message = t('catalog.fileTooLarge', { megabytes: MAX_CATALOG_MEGABYTES });
    showNotice({ message, tone: 'danger' });
  }

  return {
    latestImport: imports.at(-1),
    uploadedFraction,
    pickAndImportFile: () => void pickFile(CATALOG_MIME_TYPES).then(importFile, showErrorNotice),
  };
}
