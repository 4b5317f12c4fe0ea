import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useEditedProfile } from '../features/profile/useEditedProfile';
import { HouseholdForm } from '../features/profile/HouseholdForm';

export function ProfileHouseholdScreen() {
  const { t } = useTranslation();
  const query = useEditedProfile();
  return (
    <Screen background="surface">
      <ScreenHeader title={t('profile.household.title')} />
      <QueryView query={query}>{(profile) => <HouseholdForm profile={profile} />}</QueryView>
    </Screen>
  );
}
