import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFilePicker } from './useFilePicker';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  photos: 'image-multiple-outline',
  files: 'folder-outline',
};

/**
 * Offers the camera, the photo library and the file picker below `children`, and passes between 1
 * and `limit` files to `onPicked`. Other props go to the `Sheet`.
 */
export function FileSourceSheet({ mediaKind, limit, onPicked, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pickFiles = useFilePicker({ mediaKind, limit });
  const chosenSourceRef = useRef(null);

  function chooseSource(source) {
    chosenSourceRef.current = source;
    onClose();
  }

  // iOS cannot present a picker while a modal is closing.
  async function handleHidden() {
    const source = chosenSourceRef.current;
    chosenSourceRef.current = null;
    const files = source ? await pickFiles(source) : [];
    if (files.length > 0) onPicked(files);
  }

  return (
    <Sheet onClose={onClose} onHidden={handleHidden} {...sheetProps}>
      <SheetBody>
        {children}
        <OfflineBanner message={t('uploads.offline')} />
        <MenuGroup>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <MenuRow
              key={source}
              icon={icon}
              title={t(`uploads.sources.${source}`)}
              isDisabled={!isOnline}
              onPress={() => chooseSource(source)}
            />
          ))}
        </MenuGroup>
      </SheetBody>
    </Sheet>
  );
}
