import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToViewContext, useScrollToView } from '../../hooks/useScrollToView';

const LABEL_CLEARANCE = 32;

/** The scrolling content of a sheet or dialog. `className` lays out `children`. */
export function ModalScrollView({ ref, className, contentContainerStyle, children }) {
  const scrollViewRef = useRef(null);
  const { contentRef, scrollToView } = useScrollToView(scrollViewRef);
  useImperativeHandle(ref, () => scrollViewRef.current);

  // The modal shrinks above the keyboard, and iOS then leaves the focused input out of sight.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput(), LABEL_CLEARANCE),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
