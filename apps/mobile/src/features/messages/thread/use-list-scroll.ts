import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadItem } from '../thread-items';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.25;
/** Scroll offsets are rounded to pixels. */
const END_TOLERANCE = 2;
/** With fewer unread items, the first of them is visible from the end of the list. */
const MIN_UNREAD_COUNT_TO_SCROLL = 8;
const MAX_SCROLL_ATTEMPT_COUNT = 4;

const CONTENT_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // During an animation the list is away from its end, and would miss a further message.
  animateAutoScrollToBottom: false,
};

/** Opens the list at the first unread message, and moves to its end when the user sends one. */
export function useListScroll(items: readonly ThreadItem[], firstUnreadId: string | undefined) {
  const ref = useRef<FlashListRef<ThreadItem>>(null);
  const heightRef = useRef(0);
  const [initialScrollIndex] = useState(() => {
    const index = items.findIndex(({ id }) => id === firstUnreadId);
    return index >= 0 && items.length - index >= MIN_UNREAD_COUNT_TO_SCROLL ? index : undefined;
  });
  const offsetYRef = useRef(0);
  /** True from reaching the end of the list until the user scrolls up. */
  const isFollowingRef = useRef(initialScrollIndex === undefined);
  const lastItem = items.at(-1);
  const [initialLastId] = useState(lastItem?.id);
  const [isAtEnd, setIsAtEnd] = useState(initialScrollIndex === undefined);
  const [lastSeenId, setLastSeenId] = useState(lastItem?.id);
  if (isAtEnd && lastSeenId !== lastItem?.id) setLastSeenId(lastItem?.id);

  const lastPendingId = lastItem?.sendState === 'pending' ? lastItem.id : null;
  useEffect(() => {
    if (lastPendingId !== null) ref.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
    if (distanceToEnd <= END_TOLERANCE) isFollowingRef.current = true;
    else if (contentOffset.y < offsetYRef.current) isFollowingRef.current = false;
    offsetYRef.current = contentOffset.y;
  }

  function scrollToEnd(): void {
    ref.current?.scrollToEnd({ animated: false });
  }

  /** FlashList scrolls with estimated row heights, and measures the rows only once it shows them. */
  async function onLoad(): Promise<void> {
    if (initialScrollIndex === undefined) return;
    const getOffset = () => ref.current?.getLayout(initialScrollIndex)?.y;
    for (let attemptIndex = 0; attemptIndex < MAX_SCROLL_ATTEMPT_COUNT; attemptIndex++) {
      const previousOffset = getOffset();
      await ref.current?.scrollToIndex({ index: initialScrollIndex, animated: false });
      if (getOffset() === previousOffset) return;
    }
  }

  /** FlashList's own autoscroll misses a message that closely follows a tall one. */
  function onContentSizeChange(): void {
    if (isFollowingRef.current && lastItem?.id !== initialLastId) scrollToEnd();
  }

  /** Keeps the last message visible when the keyboard or the composer takes space from the list. */
  function onContainerLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isAtEnd && layout.height < heightRef.current) scrollToEnd();
    heightRef.current = layout.height;
  }

  return {
    listProps: {
      ref,
      initialScrollIndex,
      onLoad,
      onScroll,
      onContentSizeChange,
      maintainVisibleContentPosition: CONTENT_POSITION_OPTIONS,
    },
    isAtEnd,
    hasUnseenItems: lastSeenId !== lastItem?.id,
    onContainerLayout,
    scrollToEnd,
  };
}
