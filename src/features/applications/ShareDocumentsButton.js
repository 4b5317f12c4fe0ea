import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryView } from '../../components/feedback/QueryView';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessHaptic } from '../../utils/haptics';
import { DocumentSwitches } from '../apply/DocumentSwitches';
import { useDocuments } from '../documents/documentQueries';
import { useUpdateApplication } from './applicationMutations';

function SharingForm({ application, documents, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateApplication({ applicationId: application.id });
  const [choices, setChoices] = useState({});
  const sharedDocIds = documents
    .map(({ id }) => id)
    .filter((id) => choices[id] ?? application.sharedDocIds.includes(id));

  function handleSaved() {
    playSuccessHaptic();
    onClose();
  }

  function openProfile() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
  }

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isBusy={update.isPending}
        onPress={() => update.mutate({ sharedDocIds }, { onSuccess: handleSaved })}
      />
    </>
  );

  return (
    <SheetBody footer={footer}>
      <DocumentSwitches
        documents={documents}
        sharedIds={sharedDocIds}
        isDisabled={update.isPending}
        onChange={(id, isShared) => setChoices({ ...choices, [id]: isShared })}
      />
      <Button
        variant="link"
        size="compact"
        icon="plus"
        label={t('applications.documents.addInProfile')}
        onPress={openProfile}
      />
    </SheetBody>
  );
}

export function ShareDocumentsButton({ application }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const documentsQuery = useDocuments();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="secondary"
        icon="paperclip"
        label={t('applications.documents.share')}
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <Sheet
        title={t('applications.documents.title')}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      >
        <QueryView query={documentsQuery}>
          {(documents) => (
            <SharingForm application={application} documents={documents} onClose={sheet.close} />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
