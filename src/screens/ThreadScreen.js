import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useListingTexts } from '../features/listings/useListingTexts';
import { Thread, ThreadLayout, ThreadSkeleton } from '../features/replies/Thread';
import { useThread } from '../features/replies/threadQueries';
import { ApplicationNotices } from '../features/safety/ApplicationNotices';
import { ContactMenu } from '../features/safety/ContactMenu';
import { MessageWarning } from '../features/safety/MessageWarning';
import { useMessageReport } from '../features/safety/useMessageReport';

const renderWarning = (message) => <MessageWarning warnings={message.warnings} />;

function ThreadHeader({ application }) {
  const { t } = useTranslation();
  const { formatHeadline } = useListingTexts();
  const subject =
    application?.role === 'seeker'
      ? formatHeadline(application.listing)
      : application?.applicant?.displayName;
  return (
    <ScreenHeader
      title={subject ?? t('threads.title')}
      actions={<ContactMenu application={application} />}
    />
  );
}

export function ThreadScreen({ route }) {
  const { applicationQuery, messagesQuery } = useThread(route.params.applicationId);
  const application = applicationQuery.data;
  const { renderReportButton, reportSheet } = useMessageReport();
  return (
    <Screen>
      <ThreadLayout>
        <ThreadHeader application={application} />
        {application && <ApplicationNotices application={application} className="m-gap" />}
        <QueryView
          query={application ? messagesQuery : applicationQuery}
          skeleton={<ThreadSkeleton />}
        >
          {() => (
            <Thread
              application={application}
              query={messagesQuery}
              renderMenu={renderReportButton}
              renderWarning={renderWarning}
            />
          )}
        </QueryView>
      </ThreadLayout>
      {reportSheet}
    </Screen>
  );
}
