import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { getFieldErrorMessage } from '../../i18n/errorMessages';
import { isLetterEdited, validateLetter } from './letter';

/** Says why an edited letter cannot be sent. */
export function LetterError({ letter }) {
  const { t } = useTranslation();
  const fieldError = isLetterEdited(letter) && validateLetter(letter);
  if (!fieldError) return null;
  const message =
    fieldError.code === 'required' ? t('letters.required') : getFieldErrorMessage(t, fieldError);
  return <Notice tone="danger" message={message} />;
}
