import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormProvider } from '../../components/form/FormProvider';
import { SubmitButton, SubmitError } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { playSuccessHaptic } from '../../utils/haptics';
import { useProposeViewing } from './viewingMutations';
import { createViewingTimeShape, EMPTY_VIEWING_TIME, ViewingTimeFields } from './ViewingTimeFields';

const viewingTimeSchema = z.object(createViewingTimeShape({ isRequired: true }));

function ViewingTimeForm({ applicationId, onClose }) {
  const { t } = useTranslation();
  const { mutateAsync: proposeViewing } = useProposeViewing({ applicationId });

  async function submitTime(values) {
    await proposeViewing(values);
    playSuccessHaptic();
    onClose();
  }

  const form = useSchemaForm({
    schema: viewingTimeSchema,
    defaultValues: EMPTY_VIEWING_TIME,
    onSubmit: submitTime,
  });
  const footer = (
    <>
      <SubmitError />
      <SubmitButton label={t('viewings.sendProposal')} />
    </>
  );
  return (
    <FormProvider form={form}>
      <SheetBody footer={footer}>
        <ViewingTimeFields isRequired />
      </SheetBody>
    </FormProvider>
  );
}

/** Lets the lister propose a time to a seeker who is already invited. */
export function ViewingTimeSheet({ application, isVisible, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('viewings.propose')}
      subtitle={application.applicant.displayName}
      isVisible={isVisible}
      onClose={onClose}
    >
      <ViewingTimeForm applicationId={application.id} onClose={onClose} />
    </Sheet>
  );
}
