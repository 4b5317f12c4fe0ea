import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { DirectionView } from '../../components/Direction';
import { Input } from '../../components/Input';
import { Footer } from '../../components/layout/Footer';
import { isLetterEdited, validateLetter } from './letter';
import { letterEdited } from './letterDraftsSlice';
import { LetterError } from './LetterError';
import { useLetter } from './useLetter';

/** Fills the space above the keyboard and scrolls by itself, so the cursor stays in sight. */
export function LetterEditor({ listingId, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { letter } = useLetter(listingId);

  function changeText(text) {
    dispatch(letterEdited({ listingId, letter: { ...letter, text } }));
  }

  return (
    <>
      <DirectionView direction="ltr" className="flex-1 px-gutter pb-gap pt-1">
        <Input
          multiline
          autoFocus
          // The keyboard's language is rarely German, and would replace correct words.
          autoCorrect={false}
          accessibilityLanguage="de"
          label={t('letters.germanLetter')}
          value={letter.text}
          isInvalid={isLetterEdited(letter) && Boolean(validateLetter(letter))}
          onChangeText={changeText}
          className="flex-1"
        />
      </DirectionView>
      <Footer>
        <LetterError letter={letter} />
        <Button label={t('common.done')} onPress={onDone} />
      </Footer>
    </>
  );
}
