import { useCallback, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/lib/theme/metrics';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';
import { ScrollIntoViewContext } from './useScrollIntoView';

/** Keeps the focused field and its error line above the keyboard and the pinned footer. */
const KEYBOARD_CLEARANCE = 120;
/** Leaves the row above a revealed view visible. */
const REVEAL_MARGIN = 80;

interface ScrollScreenProps extends ScreenProps {
  children: ReactNode;
}

/** A screen with bounded content, such as a form or a detail page. */
export function ScrollScreen({ children, ...screenProps }: ScrollScreenProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useCallback((view: View) => {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - REVEAL_MARGIN, 0) }),
    );
  }, []);

  return (
    <ScreenFrame
      {...screenProps}
      renderBody={({ contentContainerStyle, ...scrollProps }) => (
        <KeyboardAwareScrollView
          {...scrollProps}
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          contentContainerStyle={[contentContainerStyle, styles.container]}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 }, content: { flexGrow: 1, gap: SPACING.md } });
