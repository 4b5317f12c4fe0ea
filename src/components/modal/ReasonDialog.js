import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip } from '../Chip';
import { FormProvider } from '../form/FormProvider';
import { SubmitError } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useSchemaForm } from '../form/useSchemaForm';
import { ConfirmDialog } from './ConfirmDialog';

function createReasonSchema(apiSchema) {
  const requiredText = z
    .string()
    .trim()
    .refine(Boolean, { params: { code: 'reason_required' } });
  return z.object({ reason: requiredText.pipe(apiSchema) });
}

/**
 * Asks for a required reason, which stays typed while the dialog is closed. The caller closes it on
 * success. Other props go to the `ConfirmDialog`.
 *
 * @param {object} props
 * @param {import('zod').ZodString} props.apiSchema The `reason` of a generated request schema.
 * @param {{ label: string, text: string }[]} [props.suggestions] A tap appends `text`.
 * @param {(reason: string) => Promise<void>} props.onConfirm A rejection is shown in the dialog.
 */
export function ReasonDialog({ apiSchema, suggestions = [], onConfirm, ...dialogProps }) {
  const { t } = useTranslation();
  const [schema] = useState(() => createReasonSchema(apiSchema));
  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onConfirm(reason),
  });
  const isSubmitting = useSelector(form.formApi.store, (state) => state.isSubmitting);

  function appendText(text) {
    form.formApi.setFieldValue('reason', (reason) =>
      reason.includes(text) ? reason : `${reason} ${text}`.trim(),
    );
  }

  return (
    <ConfirmDialog
      isDestructive
      isBusy={isSubmitting}
      onConfirm={() => form.formApi.handleSubmit()}
      {...dialogProps}
    >
      <FormProvider form={form}>
        <TextField multiline name="reason" label={t('common.reason')} />
        {suggestions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-2">
            {suggestions.map(({ label, text }) => (
              <Chip key={label} icon="plus" label={label} onPress={() => appendText(text)} />
            ))}
          </View>
        )}
        <SubmitError />
      </FormProvider>
    </ConfirmDialog>
  );
}
