import { useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RENDER_WAIT_MS = 80;

interface ListSelection<T> {
  selected: T | null;
  /** Marks that row and scrolls it into view. */
  select: (index: number) => void;
  listProps: Pick<FlatListProps<T>, 'onScrollToIndexFailed'> & {
    ref: RefObject<FlatList<T> | null>;
  };
}

/** Joins a map to its list: a press on a stop or a pin finds its row. */
export function useListSelection<T>(items: readonly T[]): ListSelection<T> {
  const ref = useRef<FlatList<T>>(null);
  const [selected, setSelected] = useState<T | null>(null);

  function reveal(index: number): void {
    const list = ref.current;
    if (index >= (list?.props.data?.length ?? 0)) return;
    list?.scrollToIndex({ index, viewPosition: 0.8, animated: false });
  }

  return {
    selected,
    select(index) {
      setSelected(items[index] ?? null);
      reveal(index);
    },
    listProps: {
      ref,
      // Rows differ in height, so a far one has no offset until the list has rendered up to it.
      onScrollToIndexFailed({ index, averageItemLength }) {
        ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => reveal(index), RENDER_WAIT_MS);
      },
    },
  };
}
