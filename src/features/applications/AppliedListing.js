import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { GermanText } from '../../components/GermanText';
import { IconBox } from '../../components/IconBox';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { StatusBadge } from './StatusBadge';

function Address({ listing: { street, postcode, city } }) {
  return (
    <>
      <Divider />
      <View className="flex-row items-center gap-gap pt-1">
        <IconBox icon="map-marker-outline" />
        <View className="shrink">
          <GermanText weight="medium">{`${street}, ${postcode}\u00a0${city}`}</GermanText>
        </View>
      </View>
    </>
  );
}

/** The listing as it was at sending. It opens the current listing for as long as that is public. */
export function AppliedListing({ application }) {
  const navigation = useNavigation();
  // A list's row lacks `isListingAvailable`.
  const { listing, listingId, isListingAvailable = listingId !== null } = application;
  const openListing = () => navigation.navigate('ListingDetail', { listingId }, { pop: true });
  return (
    <ListingSummaryRow
      listing={listing}
      badge={<StatusBadge application={application} />}
      onPress={isListingAvailable ? openListing : undefined}
      footer={listing.street && <Address listing={listing} />}
    />
  );
}
