import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { StackParamList } from '../navigation/routes';
import { authStore, type AuthState } from '../services/authState';
import { PREFILLED_FIELDS } from '../services/product/containerForm';
import { saveFormDraft, type FormRouteName } from '../stores/formDraftStore';
import type { ContainerForm } from './useContainerForm';
import { useCurrentUser } from './useCurrentUser';

const DRAFT_FIELDS = ['barcode', 'serial', ...PREFILLED_FIELDS] as const;

/** Stores unsaved input when the sign-in expires, and enters the route's `draftValues` on mount. */
export function useFormDraft({ form, code, enterText }: ContainerForm): void {
  const { id: userId } = useCurrentUser();
  const { name: routeName, params } = useRoute<RouteProp<StackParamList, FormRouteName>>();
  const { isDirty, isSubmitting } = form.formState;

  const restoreValues = useEffectEvent(() => {
    for (const field of DRAFT_FIELDS) {
      const text = params.draftValues?.[field];
      if (text) enterText(field, text);
    }
  });
  useEffect(() => restoreValues(), []);

  const handleAuthChange = useEffectEvent(({ expiredEmail }: AuthState) => {
    // A container that is being saved is already in the scan queue.
    if (expiredEmail === null || !isDirty || isSubmitting) return;
    const draftValues = form.getValues();
    saveFormDraft({
      userId,
      routeName,
      params: { ...params, code: code?.code, symbology: code?.symbology, draftValues },
    });
  });
  useEffect(() => authStore.subscribe((state) => handleAuthChange(state)), []);
}
