import { CreateApplicationBody } from '../../api/generated/schemas';
import { convertIssueToFieldError, createTextSchema } from '../../components/form/fieldSchemas';

const letterTextSchema = createTextSchema(CreateApplicationBody.shape.letterDe, {
  parse: (text) => ({ value: text.trim() }),
  isRequired: true,
});

export const BLANK_LETTER = { text: '', originalText: '', source: 'manual', translation: null };

/**
 * Builds an editable letter from an API response. `translation` belongs to `originalText`.
 * @param {{ source: 'ai' | 'manual', language: string }} options `language` is the translation's.
 */
export function createLetter({ letterDe, letterTranslation }, { source, language }) {
  const translation = letterTranslation ? { text: letterTranslation, language } : null;
  return { text: letterDe, originalText: letterDe, source, translation };
}

export function isLetterEdited(letter) {
  return letter.text !== letter.originalText;
}

/** Returns the field error that prevents sending `letter`, or undefined. */
export function validateLetter(letter) {
  const { error } = letterTextSchema.safeParse(letter.text);
  return error && convertIssueToFieldError(error.issues[0]);
}
