import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { createLetterBodySeekerNoteMax as MAX_NOTE_LENGTH } from '../../api/generated/schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../account/accountQueries';
import { noteChanged, selectNote } from './letterDraftsSlice';
import { useGenerateLetter, useIsGeneratingLetter } from './letterMutations';
import { useHasUnusedNote } from './useHasUnusedNote';

const QUOTA_ERROR_CODE = 'letter_quota_exceeded';

/** The seeker's note and "Write in German". `onQuotaExceeded` is called on the server's refusal. */
export function LetterWriter({ listingId, onQuotaExceeded }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const account = useAccount().data;
  const note = useSelector((state) => selectNote(state, listingId));
  const generation = useGenerateLetter(listingId);
  const isGenerating = useIsGeneratingLetter(listingId);
  const hasUnusedNote = useHasUnusedNote(listingId);
  const isNoteTooLong = note.trim().length > MAX_NOTE_LENGTH;

  function generateLetter() {
    Keyboard.dismiss();
    generation.mutate(note, {
      onError: (error) => error.code === QUOTA_ERROR_CODE && onQuotaExceeded(),
    });
  }

  if (!account) return null;
  if (!account.isLetterWriterAvailable) {
    return <Notice tone="neutral" message={t('errors.letter_writer_unavailable')} />;
  }
  const { remainingQuota, monthlyQuota } = account;
  const hasQuota = remainingQuota !== null;
  return (
    <View className="gap-gap">
      <View className="gap-1.5">
        <Text weight="medium">{t('letters.note')}</Text>
        <Input
          multiline
          label={t('letters.note')}
          placeholder={t('letters.notePlaceholder')}
          value={note}
          isInvalid={isNoteTooLong}
          onChangeText={(text) => dispatch(noteChanged({ listingId, note: text }))}
          className="max-h-28"
        />
        {hasUnusedNote && (
          <Text variant="caption" color="muted" aria-live="polite">
            {t('letters.noteUnused')}
          </Text>
        )}
      </View>
      {isNoteTooLong && (
        <Notice
          tone="danger"
          message={t('fieldErrors.text_too_long', { limit: MAX_NOTE_LENGTH })}
        />
      )}
      <Button
        variant={hasUnusedNote ? 'primary' : 'tinted'}
        icon="creation"
        label={t('letters.write')}
        detail={hasQuota ? t('letters.quota', { remainingQuota, monthlyQuota }) : undefined}
        isBusy={isGenerating}
        isDisabled={!isOnline || isNoteTooLong}
        onPress={generateLetter}
      />
      {generation.error?.code !== QUOTA_ERROR_CODE && <ErrorNotice error={generation.error} />}
      {remainingQuota === 0 && (
        <Text variant="caption" color="muted">
          {t('errors.letter_quota_exceeded')}
        </Text>
      )}
    </View>
  );
}
