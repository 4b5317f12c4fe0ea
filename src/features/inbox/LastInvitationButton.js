import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { useFormContext } from '../../components/form/FormProvider';
import { draftSaved, selectDraft } from '../drafts/draftsSlice';

const getDraftKey = (listingId) => `lastInvitation:${listingId}`;

/** The action that stores `{ date, time, listerNote }` for the listing's next invitation. */
export function storeLastInvitation(listingId, values) {
  return draftSaved({ key: getDraftKey(listingId), values });
}

/** Fills the form with the listing's previous invitation, for a viewing in a group. */
export function LastInvitationButton({ listingId }) {
  const { t } = useTranslation();
  const { formApi } = useFormContext();
  const invitation = useSelector((state) => selectDraft(state, getDraftKey(listingId)));
  if (!invitation) return null;

  function fillForm() {
    formApi.setFieldValue('date', invitation.date);
    formApi.setFieldValue('time', invitation.time);
    formApi.setFieldValue('listerNote', invitation.listerNote ?? '');
  }

  return (
    <Button
      variant="tinted"
      size="compact"
      icon="history"
      label={t('inbox.reply.useLastInvitation')}
      onPress={fillForm}
    />
  );
}
