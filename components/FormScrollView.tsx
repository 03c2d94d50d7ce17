import {
  type ReactElement,
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Leaves room for the hint or error under a field. */
const FIELD_MARGIN = 2 * spacing.screen;

/** A ScrollView that reveals its focused field after the keyboard shrinks it, which iOS does not do. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  useEffect(() => {
    function revealFocusedField(): void {
      if (!contentRef.current) return;
      // The callback does not run for a field outside the content, such as one in a footer.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = Math.min(top, top + height + FIELD_MARGIN - viewport.current.height);
          if (offset > viewport.current.offset) scrollViewRef.current?.scrollTo({ y: offset });
        },
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
