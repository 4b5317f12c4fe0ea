import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { ApplicationFooter } from '../features/applications/ApplicationFooter';
import { useMarkStatusSeen } from '../features/applications/applicationMutations';
import { useApplication } from '../features/applications/applicationQueries';
import { AppliedListing } from '../features/applications/AppliedListing';
import { FullApplication } from '../features/applications/FullApplication';
import { LetterSection } from '../features/applications/LetterSection';
import { SharedDocuments } from '../features/applications/SharedDocuments';
import { ShareDocumentsButton } from '../features/applications/ShareDocumentsButton';
import { StatusTimeline } from '../features/applications/StatusTimeline';
import { ThreadLink } from '../features/replies/ThreadLink';
import { ViewingCard } from '../features/replies/ViewingCard';
import { ApplicationNotices } from '../features/safety/ApplicationNotices';
import { ContactMenu } from '../features/safety/ContactMenu';
import { MessageWarning } from '../features/safety/MessageWarning';

function ApplicationDetail({ query, application }) {
  const { t } = useTranslation();
  useMarkStatusSeen(application);
  return (
    <>
      <ScrollContent hasFooter onRefresh={query.refetch}>
        <ApplicationNotices application={application} />
        <MessageWarning warnings={application.noteWarnings} />
        <AppliedListing application={application} />
        <ViewingCard application={application} role="seeker" />
        <ThreadLink application={application} />
        <StatusTimeline application={application} role="seeker" />
        <FullApplication query={query}>
          <SharedDocuments application={application}>
            {application.allowedActions.includes('share_documents') && (
              <ShareDocumentsButton application={application} />
            )}
          </SharedDocuments>
          <LetterSection title={t('applications.yourLetter')} letter={application.letterDe} />
        </FullApplication>
      </ScrollContent>
      <ApplicationFooter application={application} />
    </>
  );
}

export function ApplicationDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);
  return (
    <Screen>
      <ScreenHeader
        title={t('applications.detailTitle')}
        actions={<ContactMenu application={query.data} />}
      />
      <QueryView query={query}>
        {(application) => <ApplicationDetail query={query} application={application} />}
      </QueryView>
    </Screen>
  );
}
