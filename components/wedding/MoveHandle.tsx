import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { useActionMenu, type MenuAction } from '@/hooks/ui/useActionMenu';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';

interface MoveHandleProps {
  title: string;
  dragGesture: PanGesture;
  actions: MenuAction[];
}

/** Drags its row. `actions` do the same without the gesture: in a menu on tap, and as screen reader actions. */
export function MoveHandle({ title, dragGesture, actions }: MoveHandleProps): ReactElement {
  const { t } = useTranslator();
  const { pressed } = usePalette();
  const showMenu = useActionMenu();
  const [isPressed, setIsPressed] = useState(false);
  const openMenu = (): void => showMenu(actions, title);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onStart(openMenu)
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('wedding.moveItem', { title })}
        accessibilityActions={[{ name: 'activate' }, ...actions.map(({ label }) => ({ name: label, label }))]}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ label }) => label === nativeEvent.actionName);
          if (action) action.onPress();
          else openMenu();
        }}
        style={[styles.handle, isPressed && { backgroundColor: pressed }]}
      >
        <Icon name="drag-horizontal-variant" color="mutedText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
