import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

// Leaves room for the hint or error below the input.
const INPUT_CLEARANCE = 48;

/** Scrolls the focused input above the keyboard. iOS does not when a scroll view shrinks. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const revealFocusedInput = () => {
      const input = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
      const viewport = scrollView.current?.getNativeScrollRef()?.getBoundingClientRect();
      const hiddenHeight = input && viewport ? input.bottom + INPUT_CLEARANCE - viewport.bottom : 0;
      if (hiddenHeight > 0) {
        scrollView.current?.scrollTo({ y: scrollOffset.current + hiddenHeight });
      }
    };
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
      ref={scrollView}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
    />
  );
}
