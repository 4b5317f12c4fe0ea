import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { CreateReportBody } from '../../api/generated/schemas';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { showToast } from '../../components/feedback/Toast';
import { FieldFrame } from '../../components/form/FieldFrame';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormProvider, useFormField } from '../../components/form/FormProvider';
import { SubmitButton, SubmitError } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ScrollToViewContext } from '../../hooks/useScrollToView';
import { useDraft } from '../drafts/useDraft';
import { useCreateReport } from './reportMutations';

const REASONS = CreateReportBody.shape.reason.options;

const reportSchema = z.object({
  reason: z.custom((reason) => REASONS.includes(reason), { params: { code: 'reason_required' } }),
  comment: createTextSchema(CreateReportBody.shape.comment),
});

function ReasonField() {
  const { t } = useTranslation();
  const { value, errorMessage, handleChange } = useFormField('reason');
  return (
    <FieldFrame name="reason" errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={t('common.reason')} className="gap-2">
        {REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => handleChange(reason)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function ReportForm({ subjectType, subjectId, onSent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const creation = useCreateReport();
  const { initialDraft, saveDraft, discardDraft } = useDraft(`report:${subjectType}:${subjectId}`);
  const scrollViewRef = useRef(null);

  async function sendReport({ reason, comment }) {
    await creation.mutateAsync({ subjectType, subjectId, reason, comment: comment ?? '' });
    discardDraft();
    onSent();
  }

  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: initialDraft ?? { reason: null, comment: '' },
    onChange: saveDraft,
    onSubmit: sendReport,
  });
  // Both fields show their error at the end of the sheet.
  const scrollToEnd = useCallback(() => scrollViewRef.current?.scrollToEnd(), []);
  const footer = (
    <>
      <OfflineBanner message={t('errors.unreachable')} />
      {isOnline && <SubmitError />}
      <SubmitButton label={t('reports.send')} isDisabled={!isOnline} />
    </>
  );

  return (
    <FormProvider form={form}>
      <SheetBody scrollViewRef={scrollViewRef} footer={footer}>
        <Text color="muted-strong">{t('reports.explanation')}</Text>
        <ScrollToViewContext value={scrollToEnd}>
          <ReasonField />
          <TextField
            multiline
            name="comment"
            label={t('reports.comment')}
            inputClassName="min-h-20"
          />
        </ScrollToViewContext>
      </SheetBody>
    </FormProvider>
  );
}

/**
 * Asks for a reason and sends the report. It closes itself on success.
 *
 * @param {object} props
 * @param {'listing' | 'message' | 'application'} props.subjectType `application` reports the other
 *   party of that application.
 */
export function ReportSheet({ subjectType, subjectId, isVisible, onClose }) {
  const { t } = useTranslation();

  function handleSent() {
    onClose();
    showToast({ message: t('reports.sent') });
  }

  return (
    <Sheet title={t(`reports.titles.${subjectType}`)} isVisible={isVisible} onClose={onClose}>
      <ReportForm subjectType={subjectType} subjectId={subjectId} onSent={handleSent} />
    </Sheet>
  );
}
