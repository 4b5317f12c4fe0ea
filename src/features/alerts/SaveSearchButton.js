import { useTranslation } from 'react-i18next';

import { getPageResults } from '../../api/pagination';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback/Toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic } from '../../utils/haptics';
import { CityPicker } from '../cities/CityPicker';
import { buildFilterParams } from '../search/searchParams';
import { isSearchSaved } from './savedSearchFilters';
import { useCreateSavedSearch } from './savedSearchMutations';
import { useSavedSearches } from './savedSearchQueries';

/** Saves the current search. Once it is saved, the button calls `onManage`. */
export function SaveSearchButton({ search, onManage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cityPicker = useDisclosure();
  const savedSearches = getPageResults(useSavedSearches().data);
  const creation = useCreateSavedSearch();
  const { filters, origin } = search;
  const isSaved = !origin && isSearchSaved(filters, savedSearches);
  const isCityRequired = origin || Object.keys(buildFilterParams({ filters })).length === 0;

  function handleSaved() {
    playSuccessHaptic();
    showToast({ message: t('alerts.savedMessage') });
  }

  function handleFailure(error) {
    const action = { actionLabel: t('alerts.manage'), onAction: onManage };
    showToast({
      message: getErrorMessage(t, error),
      isError: true,
      ...(error.code === 'saved_search_limit' && action),
    });
  }

  function saveFilters(savedFilters) {
    const params = buildFilterParams({ filters: savedFilters });
    creation.mutate(params, { onSuccess: handleSaved, onError: handleFailure });
  }

  function saveWithCity(city) {
    search.selectCity(city);
    saveFilters({ ...filters, city, country: city.country });
  }

  function handlePress() {
    if (isSaved) onManage();
    else if (isCityRequired) cityPicker.open();
    else saveFilters(filters);
  }

  return (
    <>
      <Button
        isPill
        size="compact"
        variant={isSaved ? 'secondary' : 'tinted'}
        icon={isSaved ? 'bell-check-outline' : 'bell-plus-outline'}
        label={isSaved ? t('alerts.saved') : t('alerts.save')}
        isBusy={creation.isPending}
        isDisabled={!isOnline && !isSaved}
        onPress={handlePress}
        className="shrink"
      />
      <CityPicker
        isVisible={cityPicker.isVisible}
        onClose={cityPicker.close}
        title={t('alerts.save')}
        subtitle={origin ? t('alerts.positionNotStored') : t('alerts.filterRequired')}
        onSelect={saveWithCity}
        recentCities={search.recentCities}
      />
    </>
  );
}
