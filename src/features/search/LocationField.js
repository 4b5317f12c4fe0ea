import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../styles/tokens';
import { getCityName } from '../cities/cityNames';
import { CityPicker } from '../cities/CityPicker';

function useLocationName({ origin, filters: { city, country } }) {
  const { t, i18n } = useTranslation();
  if (origin) return t('search.nearMe');
  if (city) return getCityName(city, i18n.language);
  return country && t(`countries.${country}`);
}

function LocationShortcuts({ search, onDone }) {
  const { t } = useTranslation();

  function searchEverywhere() {
    search.clearLocation();
    onDone();
  }

  return (
    <MenuGroup>
      <MenuRow icon="earth" title={t('search.everywhere')} onPress={searchEverywhere} />
    </MenuGroup>
  );
}

/** Shows where the search runs, opens the city picker, and offers "Near me". */
export function LocationField({ search }) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const locationName = useLocationName(search);
  return (
    <View className="flex-1 flex-row items-center rounded-control bg-input">
      <Pressable
        role="button"
        aria-label={t('cities.choose')}
        aria-valuetext={locationName ?? t('search.everywhere')}
        onPress={picker.open}
        className="min-h-control flex-1 flex-row items-center gap-2 ps-gap active:opacity-60"
      >
        <Icon name="map-marker-outline" color="action" />
        <Text
          variant="label"
          weight={locationName ? 'medium' : 'regular'}
          color={locationName ? 'text' : 'muted-strong'}
          numberOfLines={1}
          className="flex-1"
        >
          {locationName ?? t('cities.choose')}
        </Text>
      </Pressable>
      {search.isLocating ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.action}
          className="size-touch"
        />
      ) : (
        <IconButton
          icon="crosshairs-gps"
          color={search.origin ? 'action' : 'muted-strong'}
          label={t('search.nearMe')}
          onPress={search.requestOrigin}
        />
      )}
      <CityPicker
        isVisible={picker.isVisible}
        onClose={picker.close}
        onSelect={search.selectCity}
        recentCities={search.recentCities}
        shortcuts={locationName && <LocationShortcuts search={search} onDone={picker.close} />}
      />
    </View>
  );
}
