import { useField, useSelector } from '@tanstack/react-form';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../../i18n/errorMessages';
import { convertIssueToFieldError } from './fieldSchemas';

const FormContext = createContext(null);

/** @param {{ form: ReturnType<import('./useSchemaForm').useSchemaForm> }} props */
export function FormProvider({ form, children }) {
  return <FormContext value={form}>{children}</FormContext>;
}

export function useFormContext() {
  return use(FormContext);
}

/** Subscribes to the typed value of one field. */
export function useFormValue(name) {
  const { formApi } = useFormContext();
  return useSelector(formApi.store, (state) => state.values[name]);
}

/** Connects a control to a field. Its error shows after the first blur, then on each change. */
export function useFormField(name) {
  const { t } = useTranslation();
  const { formApi, schema, failure } = useFormContext();
  const field = useField({ form: formApi, name, validators: { onChange: schema.shape[name] } });
  const { value, meta } = field.state;

  const [issue] = meta.isBlurred || failure ? meta.errors : [];
  const isUnchangedSinceFailure = failure?.typedValues[name] === value;
  const submissionError = isUnchangedSinceFailure && failure.fieldErrors[name];
  const fieldError = issue ? convertIssueToFieldError(issue) : submissionError;

  function handleBlur() {
    field.handleBlur();
    field.validate('change');
  }

  return {
    value,
    errorMessage: fieldError ? getFieldErrorMessage(t, fieldError) : undefined,
    handleChange: field.handleChange,
    handleBlur,
  };
}
