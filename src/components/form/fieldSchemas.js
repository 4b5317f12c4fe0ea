import { z } from 'zod';

import { parseText } from '../../utils/parsers';

/**
 * A form's schema takes what the user typed or chose, and returns the values for the API. Each
 * field wraps `apiSchema`, the property of a generated request schema, which holds its limits.
 */

function addIssue(context, code) {
  context.addIssue({ code: 'custom', params: { code } });
  return z.NEVER;
}

/** A text input. A blank optional input gives null. */
export function createTextSchema(apiSchema, { parse = parseText, isRequired = false } = {}) {
  return z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return isRequired ? addIssue(context, 'required') : null;
      const { value, errorCode } = parse(text);
      return errorCode ? addIssue(context, errorCode) : value;
    })
    .pipe(apiSchema.nullable());
}

/** A date, option or switch, whose value is null until the user chooses. */
export function createChoiceSchema(apiSchema, { isRequired = false } = {}) {
  return z
    .unknown()
    .transform((value, context) =>
      value === null && isRequired ? addIssue(context, 'required') : value,
    )
    .pipe(apiSchema.nullable());
}

/** Converts a zod issue to the `{ code, values }` that `getFieldErrorMessage` translates. */
export function convertIssueToFieldError(issue) {
  if (issue.params?.code) return { code: issue.params.code, values: issue.params.values };
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'text_too_long' : 'above_maximum';
    return { code, values: { limit: issue.maximum } };
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return { code: 'below_minimum', values: { limit: issue.minimum } };
  }
  return { code: 'invalid' };
}
