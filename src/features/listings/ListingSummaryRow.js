import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { useListingTexts } from './useListingTexts';

function ListingSummary({ listing, fallbackTitle, badge }) {
  const { joinParts } = useFormatters();
  const { formatTitle, formatLocation, formatWarmRent } = useListingTexts();
  const isNarrow = useIsNarrow();
  const hasDetails = Boolean(listing?.city || listing?.warmRent);
  return (
    <>
      <Photo
        photo={listing?.coverPhoto}
        className={clsx('rounded-control', isNarrow ? 'size-14' : 'size-[72px]')}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{listing ? formatTitle(listing) : fallbackTitle}</Text>
        {hasDetails && (
          <Text color="muted">{joinParts([formatLocation(listing), formatWarmRent(listing)])}</Text>
        )}
        {badge && <View className="flex-row flex-wrap gap-1.5 pt-1">{badge}</View>}
      </View>
    </>
  );
}

/**
 * A card with a thumbnail. `badge` is inside the tap target; `action` (in place of the chevron) and
 * `footer` are outside it, and can hold controls. `fallbackTitle` shows when `listing` is null.
 */
export function ListingSummaryRow({ onPress, action, footer, variant, ...summaryProps }) {
  return (
    <Card variant={variant}>
      <View className="flex-row items-center">
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => onPress()}
            className="flex-1 flex-row items-center gap-gap p-3.5 active:opacity-70"
          >
            <ListingSummary {...summaryProps} />
            {!action && <Icon name="chevron-right" color="muted" />}
          </Pressable>
        ) : (
          <View accessible className="flex-1 flex-row items-center gap-gap p-3.5">
            <ListingSummary {...summaryProps} />
          </View>
        )}
        {action && <View className="-ms-3 pe-1.5">{action}</View>}
      </View>
      {footer && <View className="gap-2 px-3.5 pb-3.5">{footer}</View>}
    </Card>
  );
}
