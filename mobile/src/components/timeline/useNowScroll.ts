import { findNowRowIndex, MINUTE_MS, type JobSpan, type TimelineRow } from '@cuelight/domain';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useClockSelector } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { DAY_ROW_HEIGHT } from './rows/TimelineDayRow';

const SCROLL_PARAMS = { viewOffset: -DAY_ROW_HEIGHT };
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 60 };

type ListProps<Row> = Pick<
  FlashListProps<Row>,
  'initialScrollIndex' | 'initialScrollIndexParams' | 'viewabilityConfig' | 'onViewableItemsChanged'
> & { ref: RefObject<FlashListRef<Row> | null> };

type Direction = 'above' | 'below';

interface NowScroll<Row> {
  listProps: ListProps<Row>;
  /** Where the row of the current time is. `null` while it is visible or there is none. */
  direction: Direction | null;
  scrollToNow(): void;
}

/** Opens the list at the current time, and returns there when the app comes to the foreground. */
export function useNowScroll<Row>(rows: readonly TimelineRow[], span: JobSpan): NowScroll<Row> {
  const { lifecycle } = useServices();
  const isReducedMotion = useReducedMotion();
  const ref = useRef<FlashListRef<Row>>(null);
  const [visibleRange, setVisibleRange] = useState<{ first: number; last: number } | null>(null);
  const nowIndex = useClockSelector(MINUTE_MS, (now) =>
    now < span.start ? null : findNowRowIndex(rows, now),
  );
  const [initialIndex] = useState(nowIndex);

  const scrollToNow = useCallback(() => {
    if (nowIndex === null) return;
    void ref.current?.scrollToIndex({
      index: nowIndex,
      animated: !isReducedMotion,
      ...SCROLL_PARAMS,
    });
  }, [nowIndex, isReducedMotion]);

  // The scroll follows a render, because the foreground event also changes `nowIndex`.
  const [isScrollPending, setIsScrollPending] = useState(false);
  useEffect(() => lifecycle.onForeground(() => setIsScrollPending(true)), [lifecycle]);
  useEffect(() => {
    if (!isScrollPending) return;
    scrollToNow();
    setIsScrollPending(false);
  }, [isScrollPending, scrollToNow]);

  const onViewableItemsChanged = useCallback<NonNullable<ListProps<Row>['onViewableItemsChanged']>>(
    ({ viewableItems }) => {
      const indices = viewableItems.flatMap(({ index }) => index ?? []);
      if (indices.length === 0) return;
      setVisibleRange({ first: Math.min(...indices), last: Math.max(...indices) });
    },
    [],
  );

  function getDirection(): Direction | null {
    if (nowIndex === null || visibleRange === null) return null;
    if (nowIndex < visibleRange.first) return 'above';
    // The last viewable row is behind the floating tab bar.
    return nowIndex >= visibleRange.last ? 'below' : null;
  }

  return {
    listProps: {
      ref,
      // Index 1 is the first item, which is in view without scrolling past the list's header.
      initialScrollIndex: initialIndex !== null && initialIndex > 1 ? initialIndex : undefined,
      initialScrollIndexParams: SCROLL_PARAMS,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
    },
    direction: getDirection(),
    scrollToNow,
  };
}
