import { findNowRowIndex, MINUTE_MS, type JobSpan, type TimelineRow } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useClockSelector } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { DAY_ROW_HEIGHT } from './rows/TimelineDayRow';

/** This row is in view at the top of the list, where the header's notices are too. */
const FIRST_ITEM_INDEX = 1;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 60 };

type ListProps<Row> = Pick<
  FlashListProps<Row>,
  'onLoad' | 'viewabilityConfig' | 'onViewableItemsChanged'
> & { ref: RefObject<FlashListRef<Row> | null> };

type Direction = 'above' | 'below';

interface NowScroll<Row> {
  listProps: ListProps<Row>;
  /** Where the row of the current time is. `null` while it is visible or there is none. */
  direction: Direction | null;
  scrollToNow(): void;
}

/**
 * Opens the list at the current time. It scrolls there again when the app comes to the foreground,
 * when the user returns to a screen that they left at the current time, and when a shift makes an
 * earlier row the current one.
 */
export function useNowScroll<Row>(rows: readonly TimelineRow[], span: JobSpan): NowScroll<Row> {
  const { lifecycle } = useServices();
  const navigation = useNavigation();
  const isReducedMotion = useReducedMotion();
  const ref = useRef<FlashListRef<Row>>(null);
  const [visibleRange, setVisibleRange] = useState<{ first: number; last: number } | null>(null);
  const nowIndex = useClockSelector(MINUTE_MS, (now) =>
    now < span.start ? null : findNowRowIndex(rows, now),
  );

  const scrollToNow = useCallback(
    (animated: boolean) => {
      if (nowIndex === null) return;
      if (nowIndex <= FIRST_ITEM_INDEX) ref.current?.scrollToTop({ animated });
      else
        void ref.current?.scrollToIndex({ index: nowIndex, animated, viewOffset: -DAY_ROW_HEIGHT });
    },
    [nowIndex],
  );

  // The scroll follows a render, because the foreground event also changes `nowIndex`.
  const [isScrollPending, setIsScrollPending] = useState(false);
  useEffect(() => lifecycle.onForeground(() => setIsScrollPending(true)), [lifecycle]);
  useEffect(() => {
    if (!isScrollPending) return;
    scrollToNow(false);
    setIsScrollPending(false);
  }, [isScrollPending, scrollToNow]);

  const isAtNow =
    nowIndex !== null && visibleRange !== null && Math.abs(nowIndex - visibleRange.first) <= 1;
  const wasLeftAtNow = useRef(false);
  useEffect(
    () => navigation.addListener('blur', () => (wasLeftAtNow.current = isAtNow)),
    [navigation, isAtNow],
  );
  useEffect(
    () => navigation.addListener('focus', () => setIsScrollPending(wasLeftAtNow.current)),
    [navigation],
  );

  const previous = useRef({ nowIndex, isAtNow });
  useEffect(() => {
    const { nowIndex: previousIndex, isAtNow: wasAtNow } = previous.current;
    const hasMovedUp = nowIndex !== null && previousIndex !== null && nowIndex < previousIndex;
    if (wasAtNow && hasMovedUp) setIsScrollPending(true);
    previous.current = { nowIndex, isAtNow };
  }, [nowIndex, isAtNow]);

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
    if (isAtNow) return null;
    // The last viewable row is behind the floating tab bar.
    return nowIndex >= visibleRange.last ? 'below' : null;
  }

  return {
    listProps: {
      ref,
      // `initialScrollIndex` relies on estimated row heights, and misses its row in a long list.
      onLoad: () => setIsScrollPending(true),
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
    },
    direction: getDirection(),
    scrollToNow: () => scrollToNow(!isReducedMotion),
  };
}
