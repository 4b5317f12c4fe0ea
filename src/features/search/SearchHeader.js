import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { IconButton } from '../../components/IconButton';
import { BrandBand } from '../../components/layout/BrandBand';
import { Text } from '../../components/Text';
import { useAccount } from '../account/accountQueries';
import { FilterChips } from './FilterChips';
import { LocationField } from './LocationField';
import { getActiveFilterNames } from './searchParams';

function Greeting({ action }) {
  const { t } = useTranslation();
  const name = useAccount().data?.displayName?.split(' ')[0];
  return (
    <View className="min-h-touch flex-row items-center gap-2 pb-1">
      <Text role="heading" variant="title" color="surface" numberOfLines={1} className="flex-1">
        {name ? t('search.greeting', { name }) : t('search.title')}
      </Text>
      {action}
    </View>
  );
}

/**
 * `onOpenFilter` takes a filter's name, or null for all. `isCompact` leaves out the greeting and
 * the `action` beside it.
 */
export function SearchHeader({ search, onOpenFilter, action, isCompact = false }) {
  const { t } = useTranslation();
  const activeFilterCount = getActiveFilterNames(search.filters).length;
  const card = (
    <View className="flex-row gap-2 p-2.5">
      <LocationField search={search} />
      <IconButton
        variant="primary"
        icon="tune-variant"
        label={
          activeFilterCount > 0
            ? t('search.filtersWithCount', { activeFilterCount })
            : t('search.filters')
        }
        onPress={() => onOpenFilter(null)}
      >
        <CountBadge count={activeFilterCount} className="absolute -end-1.5 -top-1.5" />
      </IconButton>
    </View>
  );
  return (
    <View className="gap-2">
      <BrandBand card={card}>{!isCompact && <Greeting action={action} />}</BrandBand>
      <OfflineBanner className="mx-gutter mt-1" />
      <FilterChips search={search} onOpenFilter={onOpenFilter} />
    </View>
  );
}
