import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { Notice } from '../components/feedback/Notice';
import { QueryView } from '../components/feedback/QueryView';
import { RowsSkeleton } from '../components/feedback/Skeleton';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Text } from '../components/Text';
import { useAccount } from '../features/account/accountQueries';
import { CommutePlaceList } from '../features/commute/CommutePlaceList';
import { useCommutePlaces } from '../features/commute/commuteQueries';

export function CommutePlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCommutePlaces();
  const hasPlus = useAccount().data?.plan === 'plus';

  function addPlace() {
    if (hasPlus) navigation.navigate('CommutePlaceForm');
    else navigation.navigate('Paywall', { reason: 'commute' });
  }

  function renderAddControl({ results, maxPlaceCount }) {
    if (results.length === 0) {
      return (
        <EmptyState
          icon="train"
          message={t('commute.empty')}
          actionLabel={t('commute.add')}
          onAction={addPlace}
        />
      );
    }
    if (results.length >= maxPlaceCount)
      return <Notice message={t('errors.commute_place_limit')} />;
    return <Button variant="tinted" icon="plus" label={t('commute.add')} onPress={addPlace} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('commute.title')} />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {(page) => (
          <ScrollContent onRefresh={query.refetch}>
            <CommutePlaceList
              places={page.results}
              onEdit={(place) => navigation.navigate('CommutePlaceForm', { placeId: place.id })}
            />
            {renderAddControl(page)}
            <Text variant="caption" color="muted" className="text-center">
              {t('commute.explanation')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
