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

  function saveSearch() {
    const params = buildFilterParams({ filters });
    if (origin || Object.keys(params).length === 0) {
      showToast({
        message: origin ? t('alerts.positionNotStored') : t('alerts.filterRequired'),
        isError: true,
        actionLabel: t('alerts.chooseCity'),
        onAction: cityPicker.open,
      });
      return;
    }
    creation.mutate(params, { onSuccess: handleSaved, onError: handleFailure });
  }

  // The button floats over the results, where a disabled one would be unreadable.
  if (!isOnline && !isSaved) return null;
  return (
    <>
      <Button
        isPill
        size="compact"
        variant={isSaved ? 'secondary' : 'primary'}
        icon={isSaved ? 'bell-check-outline' : 'bell-plus-outline'}
        label={isSaved ? t('alerts.saved') : t('alerts.save')}
        isBusy={creation.isPending}
        onPress={isSaved ? onManage : saveSearch}
        className="shrink"
      />
      <CityPicker
        isVisible={cityPicker.isVisible}
        onClose={cityPicker.close}
        onSelect={search.selectCity}
        recentCities={search.recentCities}
      />
    </>
  );
}
