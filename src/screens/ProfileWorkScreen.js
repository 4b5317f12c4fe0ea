import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useEditedProfile } from '../features/profile/useEditedProfile';
import { WorkForm } from '../features/profile/WorkForm';

export function ProfileWorkScreen() {
  const { t } = useTranslation();
  const query = useEditedProfile();
  return (
    <Screen background="surface">
      <ScreenHeader title={t('profile.work.title')} />
      <QueryView query={query}>{(profile) => <WorkForm profile={profile} />}</QueryView>
    </Screen>
  );
}
