import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

export interface DiscardPrompt {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export interface DiscardGuard {
  /** Props for `DiscardSheet`. */
  discardPrompt: DiscardPrompt;
  /** Disables the guard. Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Blocks removal of the screen while `hasUnsavedInput`, until the user confirms. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  return {
    allowLeaving,
    discardPrompt: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
