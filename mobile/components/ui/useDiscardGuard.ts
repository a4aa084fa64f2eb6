import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from './confirmAction';

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true.
 * @returns a function that disables the guard; call it after saving and before navigating.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) closeScreen();
    else confirmDiscard(closeScreen);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
