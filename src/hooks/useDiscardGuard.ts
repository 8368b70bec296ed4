import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMainNavigation } from '@/navigation/routes';

export interface DiscardGuard {
  /** True while an attempt to leave waits for the user's answer. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lets the screen close without a question, after its input was saved or deleted. */
  allowRemoval: () => void;
}

/** Holds back every way of leaving the screen, including gestures and Android's back button. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useMainNavigation();
  const isRemovalAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isRemovalAllowed.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
