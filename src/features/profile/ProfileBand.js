import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandBand } from '../../components/layout/BrandBand';
import { BackButton } from '../../components/layout/ScreenHeader';
import { Text } from '../../components/Text';
import { IdentityCard } from './IdentityCard';
import { IdentitySkeleton } from './ProfileSkeleton';

export function ProfileBand({ profile, isLoading, hasBackButton, onOpenStep }) {
  const { t } = useTranslation();
  const placeholder = isLoading && <IdentitySkeleton />;
  return (
    <BrandBand
      card={profile ? <IdentityCard profile={profile} onOpenStep={onOpenStep} /> : placeholder}
    >
      <View className="min-h-touch flex-row items-center">
        {hasBackButton && (
          <View className="-ms-3.5">
            <BackButton variant="onBrand" />
          </View>
        )}
        <Text role="heading" variant="title" color="surface">
          {t('tabs.Profile')}
        </Text>
      </View>
    </BrandBand>
  );
}
