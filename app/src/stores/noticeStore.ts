import { create } from 'zustand';
import { describeError, isConnectionError } from '../i18n/describeError';
import type { Tone } from '../theme';

export interface NoticeInput {
  message: string;
  /** Defaults to `neutral`. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export interface Notice extends NoticeInput {
  id: number;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

let lastNoticeId = 0;

/** Shows a toast, replacing the current one. */
export function showNotice(input: NoticeInput): void {
  lastNoticeId += 1;
  useNoticeStore.setState({ notice: { ...input, id: lastNoticeId } });
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}

export function showErrorNotice(error: unknown): void {
  showNotice({
    tone: isConnectionError(error) ? 'attention' : 'danger',
    message: describeError(error),
  });
}
