import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';

const HIT_SLOP = 14;

/**
 * A German term beside its translation, with an explanation on tap. In German, where the label
 * beside it already is the term, only the icon shows.
 * @param {{ term: 'Anmeldung' | 'Kaution' | 'Warmmiete' | 'Kaltmiete' | 'Nebenkosten' | 'SCHUFA' }} props
 */
export function GermanTerm({ term }) {
  const { t, i18n } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('glossary.explain', { term })}
        hitSlop={HIT_SLOP}
        onPress={sheet.open}
        className="flex-row items-center gap-0.5 active:opacity-60"
      >
        {i18n.language !== 'de' && (
          <Text variant="caption" color="action" accessibilityLanguage="de">
            {term}
          </Text>
        )}
        <Icon name="help-circle-outline" size="small" color="action" />
      </Pressable>
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={term}
        subtitle={t(`glossary.${term}.meaning`)}
      >
        <SheetBody>
          <Text variant="label" weight="regular">
            {t(`glossary.${term}.explanation`)}
          </Text>
        </SheetBody>
      </Sheet>
    </>
  );
}
