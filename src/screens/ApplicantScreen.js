import { useTranslation } from 'react-i18next';

import { Badge } from '../components/Badge';
import { Notice } from '../components/feedback/Notice';
import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { FullApplication } from '../features/applications/FullApplication';
import { LetterSection } from '../features/applications/LetterSection';
import { SharedDocuments } from '../features/applications/SharedDocuments';
import { StatusTimeline } from '../features/applications/StatusTimeline';
import { DOCUMENT_ICONS } from '../features/documents/documentKinds';
import { ApplicantProfile } from '../features/inbox/ApplicantProfile';
import { useMarkViewed } from '../features/inbox/inboxMutations';
import { useReceivedApplication } from '../features/inbox/inboxQueries';
import { ReplyFooter } from '../features/inbox/ReplyFooter';
import { ThreadLink } from '../features/replies/ThreadLink';
import { ViewingCard } from '../features/replies/ViewingCard';
import { ApplicationNotices } from '../features/safety/ApplicationNotices';
import { ContactMenu } from '../features/safety/ContactMenu';

function Submission({ application }) {
  const { t } = useTranslation();
  return (
    <>
      <SharedDocuments application={application}>
        {application.hasIdOnFile && application.hasDocumentAccess && (
          <Badge icon={DOCUMENT_ICONS.id} label={t('inbox.idOnFile')} className="self-start" />
        )}
      </SharedDocuments>
      <LetterSection title={t('inbox.letter')} letter={application.letterDe} />
    </>
  );
}

function ReceivedApplication({ query, application }) {
  const { t } = useTranslation();
  useMarkViewed(query);
  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <ApplicationNotices application={application} />
        <ApplicantProfile application={application} />
        <ViewingCard application={application} role="lister" />
        <ThreadLink application={application} />
        {!application.applicant && <Notice message={t('inbox.anonymized')} />}
        {application.status === 'withdrawn' && <Notice message={t('inbox.withdrawn')} />}
        <FullApplication query={query}>
          {application.applicant && <Submission application={application} />}
          <StatusTimeline application={application} role="lister" />
        </FullApplication>
      </ScrollContent>
      <ReplyFooter application={application} />
    </>
  );
}

export function ApplicantScreen({ route }) {
  const { t } = useTranslation();
  const query = useReceivedApplication(route.params.applicationId);
  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.applicantTitle')}
        actions={<ContactMenu application={query.data} />}
      />
      <QueryView query={query}>
        {(application) => <ReceivedApplication query={query} application={application} />}
      </QueryView>
    </Screen>
  );
}
