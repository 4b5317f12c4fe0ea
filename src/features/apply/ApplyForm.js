import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SheetBody } from '../../components/modal/Sheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { validateLetter } from '../letters/letter';
import { LetterError } from '../letters/LetterError';
import { useIsGeneratingLetter } from '../letters/letterMutations';
import { LetterPreview } from '../letters/LetterPreview';
import { LetterWriter } from '../letters/LetterWriter';
import { useHasUnusedNote } from '../letters/useHasUnusedNote';
import { useLetter } from '../letters/useLetter';
import { ApplicantSummary } from './ApplicantSummary';
import { useDocumentSharing } from './useDocumentSharing';

function SendControls({ listingId, sending, onSend }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { letter } = useLetter(listingId);
  const { documentsQuery, sharedIds } = useDocumentSharing(listingId);
  const isGenerating = useIsGeneratingLetter(listingId);
  const isNoteOmitted = useHasUnusedNote(listingId) && !isGenerating;
  const isReady = Boolean(documentsQuery.data) && !isGenerating && !validateLetter(letter);
  return (
    <>
      <OfflineBanner message={t('apply.offline')} />
      <LetterError letter={letter} />
      {isOnline && <ErrorNotice error={sending.error} />}
      <Button
        icon="send"
        variant={isNoteOmitted ? 'secondary' : 'primary'}
        label={isNoteOmitted ? t('apply.sendWithoutNote') : t('apply.send')}
        isBusy={sending.isPending}
        isDisabled={!isOnline || !isReady}
        onPress={() => onSend({ letter, sharedDocIds: sharedIds })}
      />
    </>
  );
}

/** @param {{ sending: ReturnType<import('./applyMutations').useSendApplication> }} props */
export function ApplyForm({ listingId, sending, onSend, onEditLetter }) {
  const navigation = useNavigation();
  return (
    <SheetBody footer={<SendControls listingId={listingId} sending={sending} onSend={onSend} />}>
      <ApplicantSummary
        listingId={listingId}
        onEditProfile={() => navigation.navigate('CompleteProfile', { listingId })}
      />
      <LetterWriter
        listingId={listingId}
        onQuotaExceeded={() => navigation.navigate('Paywall', { reason: 'letters' })}
      />
      <LetterPreview listingId={listingId} onEdit={onEditLetter} />
    </SheetBody>
  );
}
