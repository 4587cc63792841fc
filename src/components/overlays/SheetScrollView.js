import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

// Keeps a line of helper or error text visible under the focused input.
const INPUT_BOTTOM_MARGIN = 32;

/** Keeps the focused input in view while the keyboard shrinks the sheet, which iOS does not do. */
export function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);

  function setFocusedInput(input) {
    focusedInputRef.current = input;
  }

  function scrollToFocusedInput({ nativeEvent: { layout } }) {
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + INPUT_BOTTOM_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => setFocusedInput(event.target)}
        onBlur={() => setFocusedInput(null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
