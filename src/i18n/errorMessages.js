/** Translates the `code` of a refusal. The server's own `message` is English, for developers. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown']);
}

/** @param {{ code: string, values?: object }} fieldError From the server or a form's schema. */
export function getFieldErrorMessage(t, fieldError) {
  return t([`fieldErrors.${fieldError.code}`, 'fieldErrors.invalid'], fieldError.values);
}
