import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ReportSheet } from './ReportSheet';

export function ReportListingButton({ listing }) {
  const { t } = useTranslation();
  const { isVisible, open, close } = useDisclosure();
  if (listing.isOwn) return null;
  return (
    <>
      <IconButton
        variant="floating"
        icon="flag-outline"
        label={t('reports.titles.listing')}
        onPress={open}
      />
      <ReportSheet
        subjectType="listing"
        subjectId={listing.id}
        isVisible={isVisible}
        onClose={close}
      />
    </>
  );
}
