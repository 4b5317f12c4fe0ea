import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { playSuccessHaptic } from '../../utils/haptics';
import { useDraft } from '../drafts/useDraft';
import { useSendMessage } from './messageMutations';
import { useIsReplyTranslated } from './useIsReplyTranslated';
import { useAnswerViewing } from './viewingMutations';

// A ready reply that speaks of the viewing also answers it, so that the two cannot disagree.
const VIEWING_STATUS_BY_TOPIC = { confirm: 'confirmed', reschedule: 'declined' };

/** Holds the typed text and the reply in preview. `onSent` is called when a message leaves. */
export function useComposer({ application, onSent }) {
  const { id, role, viewing } = application;
  const { initialDraft, saveDraft, discardDraft } = useDraft(`message:${id}`);
  const [text, setText] = useState(initialDraft ?? '');
  const [previewedReply, setPreviewedReply] = useState({});
  const preview = useDisclosure();
  const { mutate: sendMessage } = useSendMessage(id);
  const { answerViewing } = useAnswerViewing(application);
  const isTranslated = useIsReplyTranslated(role);

  function changeText(nextText) {
    setText(nextText);
    if (nextText) saveDraft(nextText);
    else discardDraft();
  }

  function sendText(messageText) {
    sendMessage({ clientId: nanoid(), text: messageText });
    changeText('');
    playSuccessHaptic();
    onSent();
  }

  function openPreview(reply) {
    Keyboard.dismiss();
    setPreviewedReply(reply);
    preview.open();
  }

  function sendPreviewedReply(messageText) {
    // The sheet's buttons stay on screen while it slides out.
    if (!preview.isVisible) return;
    preview.close();
    sendText(messageText);
    const viewingStatus = VIEWING_STATUS_BY_TOPIC[previewedReply.readyReply?.topic];
    if (viewingStatus && viewing && !viewing.isPast) answerViewing(viewingStatus);
  }

  return {
    text,
    isTranslated,
    changeText,
    submitText: () => (isTranslated ? openPreview({ text: text.trim() }) : sendText(text.trim())),
    previewReadyReply: (readyReply) => openPreview({ readyReply }),
    previewProps: {
      reply: previewedReply,
      isVisible: preview.isVisible,
      onClose: preview.close,
      onSend: sendPreviewedReply,
    },
  };
}
