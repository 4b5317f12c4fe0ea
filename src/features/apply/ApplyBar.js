import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Footer } from '../../components/layout/Footer';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDocuments } from '../documents/documentQueries';
import { useStandardLetter } from '../letters/letterQueries';
import { useListingTexts } from '../listings/useListingTexts';
import { useProfile } from '../profile/profileQueries';
import { useIsSuspended } from '../safety/useIsSuspended';
import { ApplySheet } from './ApplySheet';

function getApplyState({ listing, profile, isSuspended }) {
  if (listing.isOwn) return 'own';
  if (listing.applicationId) return 'applied';
  if (!listing.isAvailable) return 'unavailable';
  if (isSuspended) return 'suspended';
  return profile?.canApply === false ? 'incompleteProfile' : 'open';
}

/** The sticky bar with the warm rent and the next step, and the Apply sheet that it opens. */
export function ApplyBar({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWarmRent } = useListingTexts();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const profileQuery = useProfile();
  const isSuspended = useIsSuspended();
  const applyState = getApplyState({ listing, profile: profileQuery.data, isSuspended });

  // Loaded before the sheet opens, so that it can be sent at once.
  useStandardLetter(listing.id, { isEnabled: applyState === 'open' && profileQuery.isSuccess });
  useDocuments();

  const buttonPropsByState = {
    open: {
      icon: 'send',
      label: t('apply.title'),
      isBusy: profileQuery.isLoading,
      isDisabled: !isOnline,
      onPress: sheet.open,
    },
    incompleteProfile: {
      label: t('apply.completeProfile'),
      onPress: () => navigation.navigate('CompleteProfile', { listingId: listing.id }),
    },
    applied: {
      variant: 'tinted',
      icon: 'check',
      label: t('apply.viewApplication'),
      onPress: () =>
        navigation.navigate(
          'ApplicationDetail',
          { applicationId: listing.applicationId },
          { pop: true },
        ),
    },
    own: {
      variant: 'secondary',
      label: t('apply.manageListing'),
      onPress: () => navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true }),
    },
  };

  const noticePropsByState = {
    unavailable: {
      tone: 'neutral',
      icon: 'home-off-outline',
      message: t('errors.listing_unavailable'),
    },
    suspended: { tone: 'danger', message: t('errors.account_suspended') },
  };

  return (
    <Footer>
      <OfflineBanner message={applyState === 'open' ? t('apply.offline') : undefined} />
      {applyState in noticePropsByState ? (
        <Notice {...noticePropsByState[applyState]} />
      ) : (
        <View className="flex-row items-center gap-gap">
          <View accessible className="min-w-[30%] max-w-[45%]">
            <Text variant="heading">{formatWarmRent(listing)}</Text>
            <Text variant="caption" color="muted">
              {t('apply.warmPerMonth')}
            </Text>
          </View>
          <Button
            key={applyState}
            isPill
            className="flex-1 !px-gap"
            {...buttonPropsByState[applyState]}
          />
        </View>
      )}
      <ApplySheet
        listing={listing}
        isOpen={sheet.isVisible}
        onOpen={sheet.open}
        onClose={sheet.close}
      />
    </Footer>
  );
}
