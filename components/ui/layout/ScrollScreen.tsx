import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/lib/theme/metrics';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';

/** Keeps the focused field and its error line above the keyboard and the pinned footer. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  children: ReactNode;
}

/** A screen with bounded content, such as a form or a detail page. */
export function ScrollScreen({ scrollRef, children, ...screenProps }: ScrollScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...screenProps}
      renderBody={({ contentContainerStyle, ...scrollProps }) => (
        <KeyboardAwareScrollView
          {...scrollProps}
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          contentContainerStyle={[contentContainerStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
