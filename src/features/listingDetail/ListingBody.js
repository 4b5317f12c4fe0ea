import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { GermanText } from '../../components/GermanText';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ApproximateAreaMap } from '../map/ApproximateAreaMap';
import { OfferChecks } from '../priceCheck/OfferChecks';
import { Translation } from '../translations/Translation';
import { FactTiles } from './FactTiles';
import { ListingHeading } from './ListingHeading';
import { RentTable } from './RentTable';

/** The part of the body that a card's data can fill. */
export function ListingOverview({ listing }) {
  return (
    <View className="gap-gap border-b border-border bg-surface px-gutter py-gap">
      <ListingHeading listing={listing} />
      <FactTiles listing={listing} />
      <RentTable listing={listing} />
    </View>
  );
}

/** The part of the body that needs the whole listing. `children` follow the checks. */
export function ListingDetails({ listing, onUnlockInsights, children }) {
  const { t } = useTranslation();
  const { description, lat, lng, isLocationExact } = listing;
  return (
    <View className="gap-gap bg-page p-gutter">
      <OfferChecks offer={listing} onUnlockInsights={onUnlockInsights} />
      {children}
      {description !== '' && (
        <Card className="px-3.5 pb-3.5 pt-2.5">
          <Section title={t('listingDetail.description')}>
            <GermanText color="muted-strong">{description}</GermanText>
          </Section>
          <Translation sourceKind="listing_description" sourceId={listing.id} text={description} />
        </Card>
      )}
      {lat !== null && (
        <Card className="px-3.5 pb-3.5 pt-2.5">
          <Section title={t('listingDetail.location')}>
            <ApproximateAreaMap point={{ lat, lng }} isExact={isLocationExact} />
            {!isLocationExact && (
              <Text variant="caption" color="muted">
                {t('listingDetail.approximateArea')}
              </Text>
            )}
          </Section>
        </Card>
      )}
    </View>
  );
}

/** Everything below the gallery, for a listing in any state. It has its own gutter. */
export function ListingBody(props) {
  return (
    <>
      <ListingOverview listing={props.listing} />
      <ListingDetails {...props} />
    </>
  );
}
