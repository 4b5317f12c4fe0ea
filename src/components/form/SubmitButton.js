import { useSelector } from '@tanstack/react-form';

import { Button } from '../Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { useFormContext } from './FormProvider';

export function SubmitButton(buttonProps) {
  const { formApi } = useFormContext();
  const isSubmitting = useSelector(formApi.store, (state) => state.isSubmitting);
  return <Button isBusy={isSubmitting} onPress={() => formApi.handleSubmit()} {...buttonProps} />;
}

/** Shows a failed submission that no field shows. */
export function SubmitError() {
  const { failure, firstInvalidFieldName } = useFormContext();
  return firstInvalidFieldName ? null : <ErrorNotice error={failure?.error} />;
}
