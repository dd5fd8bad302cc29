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

export interface NoticeAnchor {
  /** The height of the screen's footer, tab capsule and bottom inset. */
  bottomOffset: number;
}

export interface NoticeState {
  notice: Notice | null;
  anchor: NoticeAnchor | null;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null, anchor: null }));

/** Sets the anchor, and returns a function that clears it unless it has since been replaced. */
export function setNoticeAnchor(anchor: NoticeAnchor): () => void {
  useNoticeStore.setState({ anchor });
  return () => {
    if (useNoticeStore.getState().anchor === anchor) useNoticeStore.setState({ anchor: null });
  };
}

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
