import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAccount } from '../account/accountQueries';
import { useSourceTranslation } from './translationQueries';
import { TranslationResult } from './TranslationResult';

// Listers nearly always write these in German. A message or a reason can be in any language.
const GERMAN_SOURCE_KINDS = ['listing_description', 'lister_note'];

function TranslatedText(request) {
  const { t } = useTranslation();
  const query = useSourceTranslation(request);
  return (
    <View aria-live="polite" className="mt-2 gap-1 border-t border-border pt-2">
      <Text variant="caption" weight="medium" color="muted-strong">
        {t('translations.heading')}
      </Text>
      <TranslationResult query={query}>
        {(translation) => <Text selectable>{translation}</Text>}
      </TranslationResult>
    </View>
  );
}

/**
 * The Translate button and its result, for below the original `text`. Absent without a translator.
 * The other props are the body of `POST /translations`.
 */
export function Translation({ text, ...source }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  // Holds the text, so that a recycled list row does not translate its next item unasked.
  const [expandedText, setExpandedText] = useState(null);
  const isExpanded = expandedText === text;
  const label = isExpanded ? t('translations.hide') : t('translations.show');

  if (!account?.isTranslatorAvailable) return null;
  if (account.language === 'de' && GERMAN_SOURCE_KINDS.includes(source.sourceKind)) return null;
  return (
    <View>
      {isExpanded && <TranslatedText source={source} text={text} language={account.language} />}
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setExpandedText(isExpanded ? null : text)}
        className="-mb-2.5 min-h-touch flex-row items-center gap-1.5 self-start active:opacity-60"
      >
        <Icon name="translate" size="small" color="action" />
        <Text weight="medium" color="action" className="shrink">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
