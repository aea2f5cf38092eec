import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenProps {
  list: FlashListProps<Item>;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A screen whose body is a virtualized list. Items bring their own spacing. */
export function ListScreen<Item>({ list, listRef, ...screenProps }: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame
      {...screenProps}
      renderBody={(scrollProps) => (
        <FlashList
          ref={listRef}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          {...scrollProps}
          {...list}
        />
      )}
    />
  );
}
