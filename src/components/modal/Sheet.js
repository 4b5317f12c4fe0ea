import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { Footer } from '../layout/Footer';
import { Text } from '../Text';
import { BaseModal } from './BaseModal';
import { ModalScrollView } from './ModalScrollView';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginTop: spacing.gap,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flexGrow: 1 },
});

function SheetPanel({ title, subtitle, leading, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const [translateY] = useState(() => new Animated.Value(0));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      else Animated.spring(translateY, { toValue: 0, useNativeDriver: true }).start();
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
          <View className="flex-row items-center gap-gap py-1.5 pe-1.5 ps-gutter">
            {leading}
            <View className="flex-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle && <Text color="muted">{subtitle}</Text>}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

/**
 * A bottom sheet that closes on a downward swipe, the backdrop and Android's back button. Its
 * children mount each time it opens, and usually render one `SheetBody`.
 */
export function Sheet({ isVisible, onClose, onHidden, ...panelProps }) {
  return (
    <BaseModal placement="bottom" isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </BaseModal>
  );
}

/** The scrolling content of a `Sheet`. `footer` stays above the keyboard. */
export function SheetBody({ scrollViewRef, footer, footerClassName, children }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ModalScrollView
        ref={scrollViewRef}
        className="gap-gap px-gutter pb-gutter pt-1"
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        {children}
      </ModalScrollView>
      {footer && <Footer className={footerClassName}>{footer}</Footer>}
    </>
  );
}
