import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { BrandBand } from '../../components/layout/BrandBand';
import { Text } from '../../components/Text';

/** Shows the brand mark, or a back button when `onBack` is given. */
export function SignInBand({ title, onBack }) {
  const { t } = useTranslation();
  return (
    <BrandBand>
      {onBack ? (
        <IconButton
          icon="arrow-left"
          variant="onBrand"
          label={t('common.back')}
          onPress={onBack}
          className="-ms-3 mb-2"
        />
      ) : (
        <View className="items-start pb-5 pt-7">
          <BrandMark />
        </View>
      )}
      <Text role="heading" variant="display" color="surface">
        {title}
      </Text>
    </BrandBand>
  );
}
