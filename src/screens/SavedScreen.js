import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { SavedSearchList } from '../features/alerts/SavedSearchList';
import { SavedListingList } from '../features/saved/SavedListingList';

const SECTIONS = ['homes', 'searches'];

export function SavedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'homes';
  const openSearch = () => navigation.navigate('Search');
  const openFilters = (filters) => navigation.navigate('Search', { filters });
  return (
    <Screen>
      <ScreenHeader isTab title={t('tabs.Saved')} />
      <View className="bg-surface px-gutter pb-gap">
        <SegmentedControl
          label={t('tabs.Saved')}
          options={SECTIONS.map((value) => ({ value, label: t(`saved.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'homes' ? (
        <SavedListingList
          onOpenListing={(listingId) => navigation.navigate('ListingDetail', { listingId })}
          onSearch={openSearch}
        />
      ) : (
        <SavedSearchList onOpenFilters={openFilters} onSearch={openSearch} />
      )}
    </Screen>
  );
}
