import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { ListCell } from './ListCell';
import { ScreenFrame, type ScreenProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenProps {
  list: FlashListProps<Item>;
}

/** A screen whose body is a virtualized list. Items bring their own spacing. */
export function ListScreen<Item>({ list, ...screenProps }: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <ScreenFrame
      {...screenProps}
      renderBody={(scrollProps) => (
        <FlashList
          ref={listRef}
          CellRendererComponent={ListCell}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          {...scrollProps}
          {...list}
        />
      )}
    />
  );
}
