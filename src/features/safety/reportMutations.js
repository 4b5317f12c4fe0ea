import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CreateReportResponse } from '../../api/generated/schemas';
import { invalidateQueryRoots } from '../../api/invalidateQueryRoots';
import { mapPageResults } from '../../api/pagination';
import { playSuccessHaptic } from '../../utils/haptics';
import { REPORT_QUEUE_QUERY_KEY } from './reportQueries';

const DECISION_PATHS = { dismiss: 'dismiss', take_down: 'take-down', suspend: 'suspend' };
const DECISION_QUERY_ROOTS = ['reportQueue', 'reviewQueue', 'listings', 'listingMap', 'listing'];

/** Takes `{ subjectType, subjectId, reason, comment }`. The caller shows the error. */
export function useCreateReport() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data) => api.post('/reports', { data, schema: CreateReportResponse }),
    meta: { hasInlineError: true },
    onSuccess: () => {
      playSuccessHaptic();
      queryClient.invalidateQueries({ queryKey: REPORT_QUEUE_QUERY_KEY });
    },
  });
}

/** `action` is one of the report's `allowedActions`. Takes `{ reason }`, except to dismiss. */
export function useDecideReport({ reportId, action }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data) =>
      api.post(`/moderation/reports/${reportId}/${DECISION_PATHS[action]}`, { data }),
    meta: { hasInlineError: true },
    onSuccess: () => {
      playSuccessHaptic();
      queryClient.setQueryData(REPORT_QUEUE_QUERY_KEY, (data) =>
        mapPageResults(data, (reports) => reports.filter((report) => report.id !== reportId)),
      );
    },
    onSettled: () => {
      invalidateQueryRoots(queryClient, DECISION_QUERY_ROOTS);
    },
  });
}
