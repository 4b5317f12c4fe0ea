import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollToViewContext, useScrollToView } from '../../hooks/useScrollToView';
import { Footer } from '../layout/Footer';
import { FormProvider } from './FormProvider';
import { SubmitError } from './SubmitButton';

// Leaves room for the focused field's hint or error.
const FIELD_CLEARANCE = 40;

const styles = StyleSheet.create({ scrollView: { flex: 1 } });

/** The body of a form screen. The focused field and `footer` stay above the keyboard. */
export function FormLayout({ form, header, footer, children }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const { contentRef, scrollToView } = useScrollToView(scrollViewRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOverlap = Math.max(footerHeight - insets.bottom, 0);

  return (
    <FormProvider form={form}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerOverlap + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <ScrollToViewContext value={scrollToView}>
          <View ref={contentRef} collapsable={false}>
            {header}
            <View className="gap-4 p-gutter">{children}</View>
          </View>
        </ScrollToViewContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <SubmitError />
          {footer}
        </Footer>
      </KeyboardStickyView>
    </FormProvider>
  );
}
