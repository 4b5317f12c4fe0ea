import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ReportCard } from './ReportCard';
import { ReportDecisionDialog } from './ReportDecisionDialog';

/** `query` is from `useReportQueue`. The dialog is outside the rows, which a decision removes. */
export function ReportQueue({ query, listRef }) {
  const { t } = useTranslation();
  const [decision, setDecision] = useState(null);
  const { isVisible, open, close } = useDisclosure();
  const openDialog = useCallback(
    (chosenDecision) => {
      setDecision(chosenDecision);
      open();
    },
    [open],
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={(report) => <ReportCard report={report} onDecide={openDialog} />}
        emptyState={
          <EmptyState
            icon="flag-checkered"
            message={t('reports.empty')}
            actionLabel={t('review.refresh')}
            onAction={query.refetch}
          />
        }
      />
      {decision && (
        <ReportDecisionDialog
          key={`${decision.report.id}:${decision.action}`}
          {...decision}
          isVisible={isVisible}
          onClose={close}
        />
      )}
    </>
  );
}
