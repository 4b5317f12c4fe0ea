import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/ApiContext';
import { AnswerViewingResponse, ProposeViewingResponse } from '../../api/generated/schemas';
import { showToast } from '../../components/feedback/Toast';
import { useServices } from '../../services/ServicesContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { useApplicationMutation } from '../applications/applicationMutations';

/** Takes `{ date, time, listerNote? }`, and invites the seeker if not yet invited. */
export function useProposeViewing({ applicationId, listQueryKey }) {
  const api = useApi();
  return useApplicationMutation({
    applicationId,
    listQueryKey,
    mutationFn: (data) =>
      api.put(`/applications/${applicationId}/viewing`, { data, schema: ProposeViewingResponse }),
  });
}

/** Returns the function that answers with 'confirmed' or 'declined', and the status in progress. */
export function useAnswerViewing({ id, viewing }) {
  const api = useApi();
  const { mutate, isPending, variables } = useApplicationMutation({
    applicationId: id,
    hasInlineError: false,
    mutationFn: (data) =>
      api.post(`/applications/${id}/viewing`, { data, schema: AnswerViewingResponse }),
  });
  return {
    answerViewing: (status) =>
      mutate({ status, startsAt: viewing.startsAt }, { onSuccess: playSuccessHaptic }),
    pendingStatus: isPending ? variables.status : null,
  };
}

export function useAddToCalendar({ role, listing, applicant, viewing }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  return useMutation({
    mutationFn: () =>
      calendar.openEventForm({
        title: t('viewings.calendarTitle', {
          subject: role === 'lister' ? applicant.displayName : listing.street,
        }),
        location: `${listing.street}, ${listing.postcode} ${listing.city}`,
        startsAt: viewing.startsAt,
        endsAt: viewing.endsAt,
        timeZone: viewing.timeZone,
      }),
    meta: { hasInlineError: true },
    onError: () => showToast({ message: t('viewings.calendarFailed'), isError: true }),
  });
}
