import { act, renderHook } from '@testing-library/react-native';

import { useFollowLatest } from '../useFollowLatest';

const BOTTOM_OFFSET = 2000;
const VIEWPORT_HEIGHT = 700;

/** A list that was at the bottom, and that the user has scrolled to the top. */
function renderScrolledUpList() {
  const scrollToEnd = jest.fn();
  const listRef = { current: { getNativeScrollRef: () => ({ scrollToEnd }) } };
  const { result } = renderHook(() => useFollowLatest(listRef, ['post-1']));

  function emitScroll(offset: number) {
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: BOTTOM_OFFSET + VIEWPORT_HEIGHT },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    act(() => result.current.handleScroll({ nativeEvent }));
  }

  emitScroll(BOTTOM_OFFSET);
  emitScroll(0);
  return { result, scrollToEnd, emitScroll };
}

it('scrolls again when the jump to the latest post ends above the bottom', () => {
  const { result, scrollToEnd, emitScroll } = renderScrolledUpList();
  act(() => result.current.scrollToLatest());

  emitScroll(BOTTOM_OFFSET - 170);

  expect(scrollToEnd).toHaveBeenCalledTimes(2);
});

it('does not interrupt a user who scrolls down', () => {
  const { scrollToEnd, emitScroll } = renderScrolledUpList();

  emitScroll(BOTTOM_OFFSET - 170);

  expect(scrollToEnd).not.toHaveBeenCalled();
});
