import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';

/** Shows why a moderator rejected the listing or took it down, or nothing. */
export function RejectReason({ listing }) {
  const { t } = useTranslation();
  if (!listing.rejectReason) return null;
  return (
    <View className="gap-0.5 rounded-control bg-page p-gap">
      <Text variant="caption" weight="medium" color="muted">
        {t('common.reason')}
      </Text>
      <Text selectable style={{ writingDirection: 'auto' }}>
        {listing.rejectReason}
      </Text>
    </View>
  );
}
