import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { LANGUAGES } from '../../i18n/languages';
import { changeLanguage } from './languageSlice';

/** A tap switches the app's language at once. */
export function LanguageGrid() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View
      role="radiogroup"
      aria-label={t('language.choose')}
      className="flex-row flex-wrap gap-2.5"
    >
      {LANGUAGES.map(({ code, name }) => {
        const isSelected = code === i18n.language;
        return (
          <Pressable
            key={code}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            accessibilityLanguage={code}
            onPress={() => dispatch(changeLanguage(code))}
            className={clsx(
              'min-h-control grow basis-2/5 flex-row items-center justify-between gap-1 rounded-control border px-gap active:opacity-60',
              isSelected ? 'border-action bg-brand-tint' : 'border-border bg-surface',
            )}
          >
            <Text variant="label" color={isSelected ? 'action' : 'text'} className="shrink">
              {name}
            </Text>
            {isSelected && <Icon name="check-circle" color="action" />}
          </Pressable>
        );
      })}
    </View>
  );
}
