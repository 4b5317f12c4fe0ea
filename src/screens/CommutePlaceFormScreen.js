import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { CommutePlaceForm } from '../features/commute/CommutePlaceForm';
import { useCommutePlaces } from '../features/commute/commuteQueries';

export function CommutePlaceFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const placeId = route.params?.placeId;
  const query = useCommutePlaces();
  const renderForm = (place) => <CommutePlaceForm place={place} onSaved={navigation.goBack} />;
  return (
    <Screen background="surface">
      <ScreenHeader title={placeId ? t('commute.edit') : t('commute.add')} />
      {placeId ? (
        <QueryView query={query}>
          {({ results }) => renderForm(results.find((place) => place.id === placeId))}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
