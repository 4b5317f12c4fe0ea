import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useFormatters } from '../../i18n/useFormatters';
import { useAccount } from '../account/accountQueries';
import { PlusBadge } from '../priceCheck/PlusBadge';
import { useCommutes } from './commuteQueries';
import { TRAVEL_MODE_ICONS } from './travelModes';

function CommuteRow({ commute: { place, minutes, distanceKm }, onPress }) {
  const { t } = useTranslation();
  const { formatDistance, joinParts } = useFormatters();
  const distance = formatDistance(distanceKm);
  const texts =
    minutes === null
      ? {
          title: t('commute.distance', { distance, label: place.label }),
          description: t('commute.tooFar'),
        }
      : {
          title: t('commute.duration', { minutes, label: place.label }),
          description: joinParts([
            t(`commute.modes.${place.mode}`),
            t('commute.estimate', { distance }),
          ]),
        };
  return <MenuRow icon={TRAVEL_MODE_ICONS[place.mode]} onPress={onPress} {...texts} />;
}

/** The estimated times from a listing to the user's places, or the lock without Plus. */
export function CommuteCard({ listingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useAccount().data?.plan === 'plus';
  const query = useCommutes(listingId, { isEnabled: hasPlus });

  // The server's refusal covers a plan that has expired since the account was loaded.
  if (!hasPlus || query.error?.code === 'plus_required') {
    return (
      <MenuGroup>
        <MenuRow
          icon="train"
          title={t('commute.times')}
          description={t('commute.benefit')}
          trailing={<PlusBadge isLocked />}
          onPress={() => navigation.navigate('Paywall', { reason: 'commute' })}
        />
      </MenuGroup>
    );
  }
  if (query.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-16 rounded-card" />
      </SkeletonGroup>
    );
  }
  if (!query.data) return <ErrorNotice error={query.error} onRetry={query.refetch} />;

  const commutes = query.data.results;
  const openPlaces = () => navigation.navigate('CommutePlaces');
  return (
    <MenuGroup>
      {commutes.map((commute) => (
        <CommuteRow key={commute.place.id} commute={commute} onPress={openPlaces} />
      ))}
      {commutes.length === 0 && (
        <MenuRow
          icon="map-marker-plus-outline"
          title={t('commute.add')}
          description={t('commute.benefit')}
          onPress={() => navigation.navigate('CommutePlaceForm')}
        />
      )}
    </MenuGroup>
  );
}
