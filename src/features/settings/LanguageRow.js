import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MenuRow } from '../../components/Menu';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getLanguage } from '../../i18n/languages';
import { LanguageGrid } from '../language/LanguageGrid';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <MenuRow
        icon="translate"
        title={t('settings.language')}
        description={getLanguage(i18n.language).name}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title={t('language.choose')}>
        <SheetBody footer={<Button label={t('common.done')} onPress={sheet.close} />}>
          <LanguageGrid />
        </SheetBody>
      </Sheet>
    </>
  );
}
