import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { BrandBand } from '../../components/layout/BrandBand';
import { Text } from '../../components/Text';

const BENEFIT_ICONS = {
  priority: 'lightning-bolt',
  letters: 'creation',
  insights: 'chart-bar',
  commute: 'train',
  photos: 'image-multiple-outline',
};

function Benefits({ reason }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 p-3.5">
      {reason && <Text color="muted-strong">{t(`billing.reasons.${reason}`)}</Text>}
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-2.5">
          <Icon name={icon} color="action" />
          <Text weight="medium" color={benefit === reason ? 'action' : 'text'} className="flex-1">
            {t(`billing.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `reason` names the limit that opened the Paywall. */
export function PaywallBand({ reason, onClose }) {
  const { t } = useTranslation();
  return (
    <BrandBand card={<Benefits reason={reason} />}>
      <View className="flex-row items-center gap-gap pb-1.5">
        <BrandMark size={40} />
        <Text role="heading" variant="display" color="surface" className="flex-1">
          {t('billing.title')}
        </Text>
        <IconButton
          icon="close"
          variant="onBrand"
          label={t('common.close')}
          onPress={onClose}
          className="-me-3"
        />
      </View>
    </BrandBand>
  );
}
