import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function BackButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

/** A title bar with the offline banner below it. A tab's header has no back button. */
export function ScreenHeader({ title, actions, isTab = false, hasOfflineBanner = true }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-surface" style={{ paddingTop: insets.top }}>
      <View
        className={clsx(
          'min-h-14 flex-row items-center gap-1',
          isTab ? 'flex-wrap content-center px-gutter py-1.5' : 'px-1.5',
        )}
      >
        {!isTab && <BackButton />}
        <Text
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={2}
          className={isTab ? 'grow' : 'flex-1'}
        >
          {title}
        </Text>
        {actions}
      </View>
      {hasOfflineBanner && <OfflineBanner className="mx-gutter mb-2" />}
    </View>
  );
}
