import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UpdateApplicationBody } from '../../api/generated/schemas';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormProvider } from '../../components/form/FormProvider';
import { SubmitButton, SubmitError } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraft } from '../drafts/useDraft';
import {
  createViewingTimeShape,
  EMPTY_VIEWING_TIME,
  requireDateWithTime,
  ViewingTimeFields,
} from '../replies/ViewingTimeFields';

const replySchema = z.object({
  listerNote: createTextSchema(UpdateApplicationBody.shape.listerNote),
});

const invitationSchema = z
  .object({ ...createViewingTimeShape({ isRequired: false }), ...replySchema.shape })
  .superRefine(requireDateWithTime);

function ReplyForm({ status, draftKey, onSend, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { initialDraft, saveDraft, discardDraft } = useDraft(`reply:${status}:${draftKey}`);

  async function sendReply(values) {
    await onSend(values);
    discardDraft();
    playSuccessHaptic();
  }

  const form = useSchemaForm({
    schema: status === 'invited' ? invitationSchema : replySchema,
    defaultValues: initialDraft ?? { ...EMPTY_VIEWING_TIME, listerNote: '' },
    onChange: saveDraft,
    onSubmit: sendReply,
  });
  const footer = (
    <>
      <OfflineBanner message={t('errors.unreachable')} />
      {isOnline && <SubmitError />}
      <SubmitButton
        variant={status === 'declined' ? 'danger' : 'primary'}
        label={t(`inbox.reply.${status}.send`)}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <FormProvider form={form}>
      <SheetBody footer={footer}>
        {children}
        <Text color="muted-strong">{t(`inbox.reply.${status}.message`)}</Text>
        {status === 'invited' && <ViewingTimeFields />}
        <TextField multiline name="listerNote" label={t('inbox.reply.note')} />
      </SheetBody>
    </FormProvider>
  );
}

/**
 * Confirms a reply and takes its note, which is kept under `draftKey` until it is sent.
 *
 * @param {object} props
 * @param {'invited' | 'declined' | 'accepted'} props.status
 * @param {(values: { listerNote: string | null }) => Promise<void>} props.onSend Closes the sheet.
 *   An invitation's values also hold the viewing's `date` and `time`, or null.
 */
export function ReplySheet({ status, recipients, draftKey, onSend, children, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`inbox.reply.${status}.title`)} subtitle={recipients} {...sheetProps}>
      <ReplyForm key={status} status={status} draftKey={draftKey} onSend={onSend}>
        {children}
      </ReplyForm>
    </Sheet>
  );
}
