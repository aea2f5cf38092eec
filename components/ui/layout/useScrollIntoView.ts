import { createContext, use } from 'react';
import type { View } from 'react-native';

type ScrollIntoView = (view: View) => void;

/** Provided by `ScrollScreen`. Elsewhere, such as in a sheet, the function does nothing. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}
