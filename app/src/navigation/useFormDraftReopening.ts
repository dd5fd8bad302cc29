import { useEffect } from 'react';
import { takeFormDraft } from '../stores/formDraftStore';
import { navigationRef } from './RootNavigator';

/** Reopens the form that `userId` was filling in. Call it in a parent of `RootNavigator`. */
export function useFormDraftReopening(userId: string): void {
  useEffect(() => {
    function reopenForm(): void {
      const draft = takeFormDraft(userId);
      if (!draft) return;
      navigationRef.navigate('Session', { sessionId: draft.params.sessionId });
      navigationRef.navigate(draft.routeName, draft.params);
    }
    if (navigationRef.isReady()) reopenForm();
    return navigationRef.addListener('ready', reopenForm);
  }, [userId]);
}
