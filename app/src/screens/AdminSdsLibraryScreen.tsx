import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FilterChips, ScreenFrame, SearchInput } from '../components';
import { LibraryList } from '../components/sds/LibraryList';
import { ProductsWithoutSdsList } from '../components/sds/ProductsWithoutSdsList';
import { UploadControls } from '../components/sds/UploadControls';
import { UploadList } from '../components/sds/UploadList';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSheetUploads } from '../hooks/useSheetUploads';
import type { ScreenProps } from '../navigation/routes';
import { pickFiles } from '../services/filePicker';
import { PDF_MIME_TYPES } from '../services/sds';
import { showErrorNotice } from '../stores/noticeStore';

const LIST_NAMES = ['sheets', 'missing', 'uploads'] as const;
type ListName = (typeof LIST_NAMES)[number];

export function AdminSdsLibraryScreen({
  navigation,
}: ScreenProps<'AdminSdsLibrary'>): ReactElement {
  const { t } = useTranslation('sds');
  const [listName, setListName] = useState<ListName>('sheets');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const batch = useSheetUploads();
  const { discardPrompt } = useDiscardGuard(batch.remainingCount > 0);
  const listNames = LIST_NAMES.filter((name) => name !== 'uploads' || batch.uploads.length > 0);

  async function pickAndUpload(): Promise<void> {
    const pickedFiles = await pickFiles(PDF_MIME_TYPES);
    if (pickedFiles.length === 0) return;
    batch.startUploads(pickedFiles);
    setListName('uploads');
  }

  return (
    <ScreenFrame
      title={t('library.title')}
      isScrollable={false}
      toolbar={
        <>
          <FilterChips
            label={t('library.listChoice')}
            options={listNames.map((value) => ({ value, label: t(`library.lists.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
          {listName === 'sheets' && (
            <SearchInput
              label={t('library.search')}
              value={typedText}
              onChangeText={setTypedText}
            />
          )}
        </>
      }
      footer={
        <UploadControls batch={batch} onAdd={() => void pickAndUpload().catch(showErrorNotice)} />
      }
    >
      {listName === 'sheets' && (
        <LibraryList
          searchText={searchText}
          onOpen={(entry) => navigation.navigate('AdminSdsDocument', { entry })}
        />
      )}
      {listName === 'missing' && (
        <ProductsWithoutSdsList
          onOpen={(productId) => navigation.navigate('SdsViewer', { productId })}
        />
      )}
      {listName === 'uploads' && <UploadList uploads={batch.uploads} />}
      <ConfirmSheet
        {...discardPrompt}
        isDestructive
        title={t('uploads.leave.title')}
        message={t('uploads.leave.message')}
        confirmLabel={t('uploads.leave.confirm')}
      />
    </ScreenFrame>
  );
}
