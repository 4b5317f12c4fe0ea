import { ListReportQueueResponse } from '../../api/generated/schemas';
import { useModerationQueue } from '../review/reviewQueries';

export const REPORT_QUEUE_QUERY_KEY = ['reportQueue'];

export function useReportQueue() {
  return useModerationQueue({
    queryKey: REPORT_QUEUE_QUERY_KEY,
    path: '/moderation/reports',
    schema: ListReportQueueResponse,
  });
}
