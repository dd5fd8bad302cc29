import type { SdsUploadResult } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetUpload, UploadState } from '../../hooks/useSheetUploads';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Badge } from '../Badge';
import { RowCard } from '../RowCard';

interface UploadDescription {
  tone: Tone;
  label: string;
  detail?: string;
}

export function UploadRow({ upload }: { upload: SheetUpload }): ReactElement {
  const { t } = useTranslation('sds');

  function describeResult(result: SdsUploadResult): UploadDescription {
    if (!result.isSds) {
      const key = result.isSds === null ? 'noText' : 'notSds';
      return { tone: 'attention', label: t(`library.${key}`), detail: t(`uploads.${key}Advice`) };
    }
    const detail = joinDetails([result.productName, result.manufacturer]);
    return result.isDuplicate
      ? { tone: 'neutral', label: t('uploads.duplicate'), detail }
      : { tone: 'success', label: t('uploads.added'), detail };
  }

  function describeState(state: UploadState): UploadDescription {
    switch (state.status) {
      case 'waiting':
        return { tone: 'neutral', label: t('uploads.waiting') };
      case 'uploading':
        return { tone: 'primary', label: t('uploads.uploading') };
      case 'failed':
        return { tone: 'danger', label: t('uploads.failed'), detail: state.message };
      case 'done':
        return describeResult(state.result);
    }
  }

  const { tone, label, detail } = describeState(upload.state);
  return (
    <RowCard
      title={upload.pickedFile.name}
      subtitle={detail}
      trailing={<Badge tone={tone} label={label} />}
    />
  );
}
