import { createStore } from 'zustand/vanilla';
import type { StackParamList } from '../navigation/routes';

export type FormRouteName = 'ProductConfirm' | 'ManualEntry';

/** A new-container form that an expired sign-in closed before it was saved. */
interface FormDraft {
  userId: string;
  routeName: FormRouteName;
  params: StackParamList['ProductConfirm'];
}

const formDraftStore = createStore<{ draft: FormDraft | null }>(() => ({ draft: null }));

export function saveFormDraft(draft: FormDraft): void {
  formDraftStore.setState({ draft });
}

/** Removes the draft, and returns it if it belongs to `userId`. */
export function takeFormDraft(userId: string): FormDraft | null {
  const { draft } = formDraftStore.getState();
  formDraftStore.setState({ draft: null });
  return draft?.userId === userId ? draft : null;
}
