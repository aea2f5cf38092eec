import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/hooks/ui/useRequiredContext';

interface OverlayStack {
  /** From the bottom overlay to the top one. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** `aria-modal` does not confine a screen reader: Android ignores it, and iOS applies it only to sibling views. */
export function getScreenReaderProps(isCovered: boolean): ViewProps {
  return {
    // Otherwise the change below would flatten or unflatten the view, which reattaches its native children.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Keeps the calling overlay on its host's stack while mounted, and returns whether another one covers it. */
export function useIsOverlayCovered(): boolean {
  const { overlayIds, setOverlayIds } = useRequiredContext(OverlayStackContext, 'OverlayHost');
  const overlayId = useId();
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return overlayIds.slice(0, -1).includes(overlayId);
}

/** Renders the overlays of `children` above them, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View {...getScreenReaderProps(overlayIds.length > 0)} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
