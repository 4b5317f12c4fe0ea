import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { getErrorMessage, getFieldErrorMessage } from '../../i18n/errorMessages';
import { profileEditRemoved } from './profileEditsSlice';
import { SECTION_ROUTES } from './profileSteps';

export function RefusedEditNotice({ edit: { id, section, refusal } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [fieldError] = Object.values(refusal.fieldErrors);
  return (
    <Notice
      tone="danger"
      title={t('profile.refused')}
      message={fieldError ? getFieldErrorMessage(t, fieldError) : getErrorMessage(t, refusal)}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          label={t('profile.correct')}
          onPress={() => navigation.navigate(SECTION_ROUTES[section])}
        />
        <Button
          variant="dangerLink"
          size="compact"
          label={t('profile.discard')}
          onPress={() => dispatch(profileEditRemoved(id))}
        />
      </View>
    </Notice>
  );
}
