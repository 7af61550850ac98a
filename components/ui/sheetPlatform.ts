import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { InputProps } from './Input';

export const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** Android's Back closes the sheet, not the screen under it. */
export function useSheetDismissal(isOpen: boolean, onRequestClose: () => void) {
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onRequestClose]);
}
