import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandRefreshControl } from '../../components/feedback/BrandRefreshControl';
import { Screen } from '../../components/layout/Screen';
import { BackButton } from '../../components/layout/ScreenHeader';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles/tokens';
import { useListingTexts } from '../listings/useListingTexts';
import { useGallerySize } from './Gallery';

const BAR_HEIGHT = 56;
const FADE_DISTANCE = 60;
const SCROLL_EVENT_INTERVAL_MS = 16;
const SCRIM_COLORS = [colors.scrim, colors['scrim-clear']];

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, width: '100%', opacity: 0.6, pointerEvents: 'none' },
  titleBar: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  controls: { height: BAR_HEIGHT, pointerEvents: 'box-none' },
});

/**
 * A screen whose `children` start with a `Gallery` under the status bar. The back button and
 * `action` float over it, and a bar that names `listing` fades in as it scrolls away.
 */
export function GalleryLayout({ listing, action, footer, onRefresh, children }) {
  const { formatHomeType, formatLocation } = useListingTexts();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const fadeEndOffset = useGallerySize().height - insets.top - BAR_HEIGHT;
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [isTitleVisible, setIsTitleVisible] = useState(false);

  const opacity = scrollOffset.interpolate({
    inputRange: [fadeEndOffset - FADE_DISTANCE, fadeEndOffset],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) =>
      setIsTitleVisible(nativeEvent.contentOffset.y > fadeEndOffset - FADE_DISTANCE / 2),
  });

  return (
    <Screen statusBarStyle={isTitleVisible ? 'dark' : 'light'}>
      <Animated.ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        refreshControl={<BrandRefreshControl progressViewOffset={insets.top} {...refreshProps} />}
      >
        {children}
      </Animated.ScrollView>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { height: insets.top * 2 }]} />
        <Animated.View
          style={[styles.titleBar, { opacity, pointerEvents: isTitleVisible ? 'auto' : 'none' }]}
        />
        <View className="flex-row items-center gap-1 px-gap" style={styles.controls}>
          <BackButton variant="floating" />
          <Animated.View aria-hidden style={{ flex: 1, opacity, pointerEvents: 'none' }}>
            <Text weight="medium" numberOfLines={1} adjustsFontSizeToFit>
              {formatHomeType(listing)}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatLocation(listing)}
            </Text>
          </Animated.View>
          {action}
        </View>
      </View>
      {footer}
    </Screen>
  );
}
