import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { usePalette } from '@/hooks/ui/usePalette';

import { getScreenReaderProps, useIsOverlayCovered } from './OverlayHost';

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onDismiss(): void;
  children: ReactNode;
}

/** A modal layer over a scrim. It is a portal rather than a native modal, so that overlays can stack on iOS. */
export function Overlay({ label, placement, onDismiss, children }: OverlayProps): ReactElement {
  const palette = usePalette();
  const isCovered = useIsOverlayCovered();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        {...getScreenReaderProps(isCovered)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        >
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.fill, { justifyContent: placement }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
