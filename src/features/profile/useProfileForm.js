import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { ApiError } from '../../api/ApiError';
import { showToast } from '../../components/feedback/Toast';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraft } from '../drafts/useDraft';
import { profileEditQueued, selectNextPendingEdit, selectProfileEdits } from './profileEditsSlice';
import { useSendPendingEdits } from './profileMutations';
import { getFormStatus, SECTION_ROUTES } from './profileSteps';

function findRefusalError(edits, route) {
  const edit = edits.find(({ section, refusal }) => refusal && SECTION_ROUTES[section] === route);
  return edit && new ApiError({ ...edit.refusal, message: `Edit ${edit.id} was refused.` });
}

/**
 * The form of the current route. Saving queues its edits, sends them if it can, and opens the
 * other form if that one is still empty.
 *
 * @param {object} options
 * @param {object} options.profile The data of `useEditedProfile`.
 * @param {object} options.savedValues The profile's answers, as the form's inputs hold them.
 * @param {(values: object) => { section: string, changes: object }[]} options.createEdits
 */
export function useProfileForm({ profile, schema, savedValues, createEdits }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: route } = useRoute();
  const store = useStore();
  const isOnline = useIsOnline();
  const { mutateAsync: sendEdits } = useSendPendingEdits();
  const { initialDraft, saveDraft, discardDraft } = useDraft(route);
  const [defaultValues] = useState(initialDraft ?? savedValues);
  const nextRoute = Object.values(SECTION_ROUTES).find(
    (otherRoute) => otherRoute !== route && getFormStatus(otherRoute, profile) === 'missing',
  );

  async function saveValues(values) {
    createEdits(values).forEach((edit) => store.dispatch(profileEditQueued(edit)));
    discardDraft();
    // An edit that cannot be sent now stays queued, which is no failure of the form.
    if (isOnline) await Promise.allSettled([sendEdits()]);
    const refusalError = findRefusalError(selectProfileEdits(store.getState()), route);
    if (refusalError) throw refusalError;
    if (!navigation.isFocused()) return;

    playSuccessHaptic();
    if (nextRoute) return navigation.replace(nextRoute);
    if (selectNextPendingEdit(store.getState())) showToast({ message: t('profile.queued') });
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema,
    defaultValues,
    initialError: initialDraft ? undefined : findRefusalError(profile.edits, route),
    onSubmit: saveValues,
    onChange: saveDraft,
  });
  return { form, hasDraft: Boolean(initialDraft), hasNextForm: Boolean(nextRoute) };
}
