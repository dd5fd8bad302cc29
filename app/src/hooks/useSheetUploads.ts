import type { SdsUploadResult } from '@reagentry/domain';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '../i18n/describeError';
import { isOfflineError } from '../services/apiResult';
import type { PickedFile } from '../services/filePicker';
import { invalidateResources } from '../services/invalidateResources';
import { uploadSheet } from '../services/sds';
import { showErrorNotice } from '../stores/noticeStore';
import { findSizeRefusal } from './useSheetAttachment';

const UPLOAD_CONCURRENCY = 3;

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading' }
  | { status: 'done'; result: SdsUploadResult }
  | { status: 'failed'; message: string };

export interface SheetUpload {
  index: number;
  pickedFile: PickedFile;
  state: UploadState;
}

export interface SheetUploads {
  uploads: SheetUpload[];
  /** Files that have no result yet. */
  remainingCount: number;
  isRunning: boolean;
  /** Replaces the previous batch. */
  startUploads: (pickedFiles: PickedFile[]) => void;
  pauseUploads: () => void;
  resumeUploads: () => void;
}

/** Returns the file's next state. A lost connection aborts `run`, and the file waits again. */
async function uploadFile(pickedFile: PickedFile, run: AbortController): Promise<UploadState> {
  const refusal = findSizeRefusal(pickedFile);
  if (refusal) return { status: 'failed', message: refusal };
  try {
    return { status: 'done', result: await uploadSheet({ file: pickedFile.file }, run.signal) };
  } catch (error) {
    if (isOfflineError(error)) {
      run.abort();
      showErrorNotice(error);
    }
    if (run.signal.aborted) return { status: 'waiting' };
    return { status: 'failed', message: describeError(error) };
  }
}

/** Uploads a batch of PDFs to the library. Unmounting stops it, so it never outlives a sign-in. */
export function useSheetUploads(): SheetUploads {
  const [uploads, setUploads] = useState<SheetUpload[]>([]);
  const [isRunning, setIsRunning] = useState(false);
  const currentRun = useRef<AbortController>(null);
  useEffect(() => () => currentRun.current?.abort(), []);

  function setUploadState(index: number, state: UploadState): void {
    setUploads((current) =>
      current.map((upload) => (upload.index === index ? { ...upload, state } : upload)),
    );
  }

  async function runBatch(batch: SheetUpload[]): Promise<void> {
    const run = new AbortController();
    const queue = batch.filter(({ state }) => state.status === 'waiting');
    async function drainQueue(): Promise<void> {
      for (let upload = queue.shift(); upload && !run.signal.aborted; upload = queue.shift()) {
        setUploadState(upload.index, { status: 'uploading' });
        setUploadState(upload.index, await uploadFile(upload.pickedFile, run));
      }
    }

    currentRun.current = run;
    setUploads(batch);
    setIsRunning(true);
    await Promise.all(Array.from({ length: UPLOAD_CONCURRENCY }, drainQueue));
    setIsRunning(false);
    await invalidateResources('sds-documents');
  }

  function startUploads(pickedFiles: PickedFile[]): void {
    const state = { status: 'waiting' } as const;
    void runBatch(pickedFiles.map((pickedFile, index) => ({ index, pickedFile, state })));
  }

  const remaining = uploads.filter(({ state }) => ['waiting', 'uploading'].includes(state.status));
  return {
    uploads,
    remainingCount: remaining.length,
    isRunning,
    startUploads,
    pauseUploads: () => currentRun.current?.abort(),
    resumeUploads: () => void runBatch(uploads),
  };
}
