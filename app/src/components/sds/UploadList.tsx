import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetUpload } from '../../hooks/useSheetUploads';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { UploadRow } from './UploadRow';

function needsAttention({ state }: SheetUpload): boolean {
  return state.status === 'failed' || (state.status === 'done' && !state.result.isSds);
}

function isNewSheet({ state }: SheetUpload): boolean {
  return state.status === 'done' && state.result.isSds === true && !state.result.isDuplicate;
}

/** The result of each file in a batch, with those that need attention first. */
export function UploadList({ uploads }: { uploads: SheetUpload[] }): ReactElement {
  const { t } = useTranslation('sds');
  const problems = uploads.filter(needsAttention);
  const summary = joinDetails([
    t('uploads.addedCount', { count: uploads.filter(isNewSheet).length }),
    problems.length > 0 ? t('uploads.problemCount', { count: problems.length }) : null,
  ]);
  return (
    <CardList
      data={[...problems, ...uploads.filter((upload) => !needsAttention(upload))]}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => <UploadRow upload={item} />}
      ListHeaderComponent={<AppText variant="label">{summary}</AppText>}
    />
  );
}
