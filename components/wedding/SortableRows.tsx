import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Divider } from '@/components/ui/Card';
import { useServices } from '@/hooks/data/useServices';
import { usePalette } from '@/hooks/ui/usePalette';

import { getDragState, getRowShift, type DragState } from './dragLayout';

const SHIFT_DURATION_MS = 160;
/** Smaller than a scroll view's touch slop, so that a drag on the handle never scrolls. */
const DRAG_ACTIVATION_DISTANCE = 3;

interface SortableRowsProps<Item> {
  items: readonly Item[];
  /** Attach `dragGesture` to the row's handle. */
  renderRow(item: Item, index: number, dragGesture: PanGesture): ReactNode;
  onMove(item: Item, targetIndex: number): Promise<unknown>;
}

interface RowProps {
  id: string;
  index: number;
  ids: string[];
  heightsById: SharedValue<Record<string, number>>;
  drag: SharedValue<DragState | null>;
  onDrop(targetIndex: number): void;
  renderContent(dragGesture: PanGesture): ReactNode;
}

function SortableRow({ id, index, ids, heightsById, drag, onDrop, renderContent }: RowProps): ReactElement {
  const { haptics } = useServices().dependencies;
  const { surface } = usePalette();
  const playSelection = (): void => haptics.playSelection();

  function listRowHeights(): number[] {
    'worklet';
    return ids.map((rowId) => heightsById.get()[rowId] ?? 0);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      const state = getDragState(listRowHeights(), index, translationY);
      if (state.targetIndex !== drag.get()?.targetIndex) scheduleOnRN(playSelection);
      drag.set(state);
    })
    .onEnd((_, isCompleted) => {
      const targetIndex = drag.get()?.targetIndex ?? index;
      if (isCompleted && targetIndex !== index) scheduleOnRN(onDrop, targetIndex);
      else drag.set(null);
    });

  const dragStyle = useAnimatedStyle(() => {
    const state = drag.get();
    const isDragged = state?.sourceIndex === index;
    const shift = state ? getRowShift(listRowHeights(), state, index) : 0;
    return {
      zIndex: isDragged ? 1 : 0,
      boxShadow: isDragged ? '0 4px 16px rgba(17, 19, 25, 0.24)' : '0 0 0 rgba(17, 19, 25, 0)',
      transform: [
        { translateY: isDragged ? state.offset : withTiming(shift, { duration: SHIFT_DURATION_MS }) },
      ],
    };
  });

  return (
    <Animated.View
      testID={`sortable-row-${id}`}
      style={[{ backgroundColor: surface }, index === 0 && styles.firstRow, dragStyle]}
      onLayout={({ nativeEvent }) => {
        const { height } = nativeEvent.layout;
        heightsById.modify((heights) => {
          'worklet';
          return { ...heights, [id]: height };
        });
      }}
    >
      <Divider />
      {renderContent(dragGesture)}
    </Animated.View>
  );
}

function DraggableRows<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
}: SortableRowsProps<Item>): ReactNode {
  const heightsById = useSharedValue<Record<string, number>>({});
  const drag = useSharedValue<DragState | null>(null);
  const ids = items.map(({ id }) => id);
  return items.map((item, index) => (
    <SortableRow
      key={item.id}
      id={item.id}
      index={index}
      ids={ids}
      heightsById={heightsById}
      drag={drag}
      onDrop={(targetIndex) => onMove(item, targetIndex)}
      renderContent={(dragGesture) => renderRow(item, index, dragGesture)}
    />
  ));
}

/** Divided rows of any height that can be dragged into a new order. Render them inside a card. */
export function SortableRows<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
}: SortableRowsProps<Item>): ReactElement {
  const [dropCount, setDropCount] = useState(0);
  const [unsavedItems, setUnsavedItems] = useState<Item[] | null>(null);

  // A drop remounts the rows in their new order, so the order and the drag offsets change in the same frame.
  async function dropItem(item: Item, targetIndex: number): Promise<void> {
    const others = items.filter(({ id }) => id !== item.id);
    setUnsavedItems([...others.slice(0, targetIndex), item, ...others.slice(targetIndex)]);
    setDropCount((count) => count + 1);
    await onMove(item, targetIndex);
    setUnsavedItems(null);
  }

  return (
    <DraggableRows key={dropCount} items={unsavedItems ?? items} renderRow={renderRow} onMove={dropItem} />
  );
}

// The first row's divider lies under the card's border.
const styles = StyleSheet.create({ firstRow: { marginTop: -1 } });
