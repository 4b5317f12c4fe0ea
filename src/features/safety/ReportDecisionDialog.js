import { useTranslation } from 'react-i18next';

import { TakeDownListingBody } from '../../api/generated/schemas';
import { showToast } from '../../components/feedback/Toast';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { ReasonDialog } from '../../components/modal/ReasonDialog';
import { useDecideReport } from './reportMutations';

/** Confirms a dismissal, or asks for the reason of a takedown or suspension. */
export function ReportDecisionDialog({ report, action, isVisible, onClose }) {
  const { t } = useTranslation();
  const decision = useDecideReport({ reportId: report.id, action });
  const subjectLine =
    report.reportedUserName && t('reports.about', { name: report.reportedUserName });
  const dialogProps = {
    isVisible,
    onClose,
    title: t(`reports.decisions.${action}.title`),
    message: [subjectLine, t(`reports.decisions.${action}.message`)].filter(Boolean).join('\n\n'),
    confirmLabel: t(`reports.decisions.${action}.button`),
  };
  const mutateOptions = {
    onSuccess: () => {
      onClose();
      showToast({ message: t('reports.decided') });
    },
  };

  if (action === 'dismiss') {
    return (
      <ConfirmDialog
        {...dialogProps}
        isBusy={decision.isPending}
        error={decision.error}
        onConfirm={() => decision.mutate(undefined, mutateOptions)}
      />
    );
  }
  return (
    <ReasonDialog
      {...dialogProps}
      apiSchema={TakeDownListingBody.shape.reason}
      onConfirm={(reason) => decision.mutateAsync({ reason }, mutateOptions)}
    />
  );
}
