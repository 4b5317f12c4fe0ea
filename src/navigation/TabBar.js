import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

const TAB_ICONS = {
  Search: 'magnify',
  Saved: 'heart-outline',
  Applications: 'send-outline',
  MyListings: 'home-city-outline',
  Profile: 'account-outline',
  Review: 'shield-check-outline',
};

// Below this width per tab, tabs are as wide as their labels, so that long labels stay whole.
const MIN_EQUAL_TAB_WIDTH = 76;

function TabButton({ routeName, badgeCount, isSelected, hasEqualWidth, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${routeName}`);
  const color = isSelected ? 'action' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount ? t('tabs.labelWithCount', { label, badgeCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={clsx(
        'min-w-touch items-center gap-0.5 pb-1.5 pt-2 active:opacity-60',
        hasEqualWidth ? 'flex-1' : 'flex-auto',
      )}
    >
      <View>
        <Icon name={TAB_ICONS[routeName]} size="large" color={color} />
        <CountBadge count={badgeCount} className="absolute -top-1.5 start-3.5" />
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Shows each tab's `tabBarBadge` option as a count. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const hasEqualWidth = useWindowDimensions().width / state.routes.length >= MIN_EQUAL_TAB_WIDTH;

  function selectTab(route) {
    // Lists scroll to their top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          hasEqualWidth={hasEqualWidth}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}
