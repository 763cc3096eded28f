import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Leaves room for the hint or the error under a field. */
const MARGIN_BELOW_INPUT = spacing.xxl;
const SCROLL_EVENT_INTERVAL_MS = 100;

/** Scrolls its focused input into view after the keyboard has shrunk it, which iOS does not do. */
export function KeyboardAwareScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const minOffset = top + height + MARGIN_BELOW_INPUT - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    }

    // `measureLayout` does not call back for an input in another scroll view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
    />
  );
}
