import { LIMITS, sdsMismatchSchema, type SdsMismatch } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { getErrorBody, hasErrorCode } from '../services/apiResult';
import { pickFile, type PickedFile } from '../services/filePicker';
import { PDF_MIME_TYPES, uploadSheet } from '../services/sds';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { restartSdsSearch } from './useProductSds';

/** Why attaching a file needs a confirmation. */
export type AttachmentWarning = SdsMismatch | 'rejected';

export interface SheetAttachment {
  isUploading: boolean;
  warning: AttachmentWarning | null;
  pickAndAttach: () => void;
  confirmAttachment: () => void;
  cancelAttachment: () => void;
}

function toWarning(error: unknown): AttachmentWarning | null {
  if (hasErrorCode(error, 'sds_rejected')) return 'rejected';
  return hasErrorCode(error, 'sds_mismatch') ? sdsMismatchSchema.parse(getErrorBody(error)) : null;
}

/** Returns the refusal of a file past the size limit, which is then not uploaded at all. */
export function findSizeRefusal({ byteCount = 0 }: PickedFile): string | null {
  if (byteCount <= LIMITS.sheetBytes) return null;
  return i18n.t('sds:uploads.tooLarge', { megabytes: LIMITS.sheetBytes / 1024 ** 2 });
}

export function useSheetAttachment(productId: string): SheetAttachment {
  const mutation = useMutation({
    mutationFn: ({ file, isConfirmed }: PickedFile & { isConfirmed: boolean }) =>
      uploadSheet({ file, fields: { productId, onlyIfMatching: String(!isConfirmed) } }),
    onSuccess: () => restartSdsSearch(productId),
    onError: (error) => {
      if (!toWarning(error)) showErrorNotice(error);
    },
  });

  async function pickAndAttach(): Promise<void> {
    const pickedFile = await pickFile(PDF_MIME_TYPES);
    if (!pickedFile) return;
    const refusal = findSizeRefusal(pickedFile);
    if (refusal) showNotice({ tone: 'danger', message: refusal });
    else mutation.mutate({ ...pickedFile, isConfirmed: false });
  }

  return {
    isUploading: mutation.isPending,
    warning: toWarning(mutation.error),
    pickAndAttach: () => void pickAndAttach().catch(showErrorNotice),
    confirmAttachment: () => {
      if (mutation.variables) mutation.mutate({ ...mutation.variables, isConfirmed: true });
    },
    cancelAttachment: mutation.reset,
  };
}
