import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { FormLayout } from '../../components/form/FormLayout';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useProfileForm } from './useProfileForm';

/** Frames the fields of a profile form. Other props go to `useProfileForm`. */
export function ProfileFormLayout({ children, ...formOptions }) {
  const { t } = useTranslation();
  const { form, hasDraft, hasNextForm } = useProfileForm(formOptions);
  const submitLabel = hasNextForm ? t('profile.saveAndContinue') : t('common.save');
  return (
    <FormLayout form={form} footer={<SubmitButton label={submitLabel} />}>
      {hasDraft && <Notice icon="pencil-outline" message={t('profile.draftRestored')} />}
      {children}
    </FormLayout>
  );
}
