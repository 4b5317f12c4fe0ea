import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/modal/Sheet';
import { Photo } from '../../components/Photo';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../i18n/useFormatters';
import { LetterEditor } from '../letters/LetterEditor';
import { useListingTexts } from '../listings/useListingTexts';
import { ApplicationSent } from './ApplicationSent';
import { ApplyForm } from './ApplyForm';
import { useSendApplication } from './applyMutations';

/** While `isOpen`, it hides behind a pushed screen such as the Paywall, and returns after it. */
export function ApplySheet({ listing, isOpen, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const { joinParts } = useFormatters();
  const { formatHeadline, formatWarmRent } = useListingTexts();
  const editor = useDisclosure();
  const sending = useSendApplication(listing.id);

  // A sheet that was closed during the request opens again, so that no outcome goes unseen.
  function sendApplication(values) {
    sending.mutate(values, { onSettled: onOpen });
  }

  function viewApplication() {
    onClose();
    navigation.navigate('ApplicationDetail', { applicationId: sending.data.id });
  }

  function resetSteps() {
    editor.close();
    if (!sending.isPending) sending.reset();
  }

  function renderStep() {
    if (sending.isSuccess) {
      return (
        <ApplicationSent application={sending.data} onView={viewApplication} onDone={onClose} />
      );
    }
    if (editor.isVisible) return <LetterEditor listingId={listing.id} onDone={editor.close} />;
    return (
      <ApplyForm
        listingId={listing.id}
        sending={sending}
        onSend={sendApplication}
        onEditLetter={editor.open}
      />
    );
  }

  // The editor gives the header's space to the text, since the keyboard takes half the screen.
  const headerProps = editor.isVisible
    ? { title: t('letters.edit') }
    : {
        title: t('apply.title'),
        subtitle: joinParts([formatHeadline(listing), formatWarmRent(listing)]),
        leading: <Photo photo={listing.coverPhoto} className="size-12 rounded-control" />,
      };

  return (
    <Sheet
      {...headerProps}
      isVisible={isOpen && isScreenFocused}
      isFullHeight={!sending.isSuccess}
      onClose={onClose}
      onHidden={resetSteps}
    >
      {renderStep()}
    </Sheet>
  );
}
