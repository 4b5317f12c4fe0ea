import { useForm } from '@tanstack/react-form';
import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { convertIssueToFieldError } from './fieldSchemas';

function groupIssuesByField(issues) {
  return Object.fromEntries(
    issues.map((issue) => [issue.path[0], convertIssueToFieldError(issue)]),
  );
}

function createFailure(typedValues, error) {
  return { typedValues, fieldErrors: error.fieldErrors ?? {}, error };
}

/**
 * Creates the form that `FormProvider` hands to its fields.
 *
 * @param {object} options
 * @param {import('zod').ZodObject} options.schema Lists the fields in their order on screen.
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<void>} options.onSubmit Receives the parsed values. A
 *   rejection is shown beside its fields, or by `SubmitError`.
 * @param {(typedValues: object) => void} [options.onChange]
 * @param {import('../../api/ApiError').ApiError} [options.initialError] An earlier refusal of
 *   `defaultValues`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, onChange, initialError }) {
  // The last failed submission: { typedValues, fieldErrors, error }.
  const [failure, setFailure] = useState(
    initialError && createFailure(defaultValues, initialError),
  );

  // Fields call the listeners of the form's first render.
  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });

  async function submitValues(typedValues, action) {
    const result = action.schema.safeParse(typedValues);
    if (!result.success) {
      setFailure({ typedValues, fieldErrors: groupIssuesByField(result.error.issues) });
      return;
    }
    setFailure(null);
    Keyboard.dismiss();
    try {
      await action.onSubmit(result.data);
    } catch (error) {
      setFailure(createFailure(typedValues, error));
    }
  }

  const handleSubmit = ({ value }) => submitValues(value, { schema, onSubmit });
  const formApi = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmit: handleSubmit,
    // Parsing the whole form again also reports the rules that span several fields.
    onSubmitInvalid: handleSubmit,
    listeners: { onChange: ({ formApi: { state } }) => onChangeRef.current?.(state.values) },
  });

  const firstInvalidFieldName = Object.keys(schema.shape).find(
    (name) => failure?.fieldErrors[name],
  );
  return {
    formApi,
    schema,
    failure,
    firstInvalidFieldName,
    clearFailure: () => setFailure(null),
    /** Submits with another `{ schema, onSubmit }`, for a second action such as saving a draft. */
    submitWith: (action) => submitValues(formApi.state.values, action),
  };
}
