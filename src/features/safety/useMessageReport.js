import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ReportSheet } from './ReportSheet';

/** Returns the report button of a message, and the one sheet that all of these buttons share. */
export function useMessageReport() {
  const { t } = useTranslation();
  const [messageId, setMessageId] = useState(null);
  const { isVisible, open, close } = useDisclosure();

  const renderReportButton = useCallback(
    (message) => (
      <IconButton
        icon="flag-outline"
        color="muted"
        label={t('reports.titles.message')}
        onPress={() => {
          setMessageId(message.id);
          open();
        }}
      />
    ),
    [open, t],
  );

  const reportSheet = (
    <ReportSheet
      subjectType="message"
      subjectId={messageId}
      isVisible={isVisible}
      onClose={close}
    />
  );
  return { renderReportButton, reportSheet };
}
