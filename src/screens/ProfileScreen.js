import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../api/combineQueries';
import { OfflineBanner } from '../components/feedback/OfflineBanner';
import { QueryView } from '../components/feedback/QueryView';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Section } from '../components/Section';
import { DocumentMenu } from '../features/documents/DocumentMenu';
import { useDocumentUploads } from '../features/documents/documentMutations';
import { useDocuments } from '../features/documents/documentQueries';
import { DocumentSheet } from '../features/documents/DocumentSheet';
import { NextStepFooter } from '../features/profile/NextStepFooter';
import { ProfileBand } from '../features/profile/ProfileBand';
import { ProfileFormMenu } from '../features/profile/ProfileFormMenu';
import { ProfileSkeleton } from '../features/profile/ProfileSkeleton';
import { PROFILE_STEPS, SECTION_ROUTES } from '../features/profile/profileSteps';
import { RefusedEditNotice } from '../features/profile/RefusedEditNotice';
import { useEditedProfile } from '../features/profile/useEditedProfile';
import { AccountSection } from '../features/settings/AccountSection';
import { DeleteAccountButton } from '../features/settings/DeleteAccountButton';
import { useDisclosure } from '../hooks/useDisclosure';
import { SafetySection } from '../features/safety/SafetySection';
import { SuspensionNotice } from '../features/safety/SuspensionNotice';

/** The Profile tab, and the CompleteProfile route that is pushed over a listing. */
export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOverListing = route.name === 'CompleteProfile';
  const query = combineQueries([useEditedProfile(), useDocuments()], (answers, documents) => ({
    ...answers,
    documents,
  }));
  const profile = query.data;
  const uploadQueue = useDocumentUploads();
  const documentSheet = useDisclosure();
  const [documentKind, setDocumentKind] = useState('id');
  const uploadingKinds = uploadQueue.uploads
    .filter((upload) => !upload.error)
    .map((upload) => upload.details.kind);

  function openDocumentKind(kind) {
    setDocumentKind(kind);
    documentSheet.open();
  }

  function openStep(step) {
    const { section, documentKind: kind } = PROFILE_STEPS[step];
    if (section) navigation.navigate(SECTION_ROUTES[section]);
    else openDocumentKind(kind);
  }

  function renderProfile({ edits, documents, missingSteps }) {
    return (
      <>
        {edits.map((edit) => edit.refusal && <RefusedEditNotice key={edit.id} edit={edit} />)}
        <ProfileFormMenu profile={profile} />
        <Section title={t('documents.title')}>
          <DocumentMenu
            documents={documents}
            missingKinds={missingSteps.map((step) => PROFILE_STEPS[step].documentKind)}
            uploadQueue={uploadQueue}
            onSelectKind={openDocumentKind}
          />
        </Section>
      </>
    );
  }

  return (
    <Screen statusBarStyle="light">
      <ScrollContent
        onRefresh={query.refetch}
        hasFooter={isOverListing}
        header={
          <ProfileBand
            profile={profile}
            isLoading={!query.isPaused && !query.isError}
            hasBackButton={isOverListing}
            onOpenStep={openStep}
          />
        }
      >
        {profile && <OfflineBanner />}
        <SuspensionNotice />
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {renderProfile}
        </QueryView>
        {!isOverListing && (
          <>
            <AccountSection />
            <SafetySection />
            <DeleteAccountButton />
          </>
        )}
      </ScrollContent>
      {isOverListing && profile && (
        <NextStepFooter
          nextStep={profile.missingSteps.find(
            (step) => !uploadingKinds.includes(PROFILE_STEPS[step].documentKind),
          )}
          isBusy={profile.missingSteps.length > 0}
          onOpenStep={openStep}
          onFinish={navigation.goBack}
        />
      )}
      <DocumentSheet
        kind={documentKind}
        documents={profile?.documents ?? []}
        isVisible={documentSheet.isVisible}
        onClose={documentSheet.close}
        onPicked={(files) => uploadQueue.addFiles(files, { kind: documentKind })}
      />
      <StatusBarBackdrop />
    </Screen>
  );
}
