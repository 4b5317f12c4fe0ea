import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GermanText } from '../../components/GermanText';
import { Text } from '../../components/Text';

/** @param {{ role: 'seeker' | 'lister' }} props `role` is the reader's side. */
export function ListerNote({ note, role, numberOfLines }) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 rounded-control border border-brand-soft bg-brand-tint px-gap py-2.5">
      <Text variant="caption" weight="medium" color="muted-strong">
        {t(`applications.noteTitle.${role}`)}
      </Text>
      <GermanText numberOfLines={numberOfLines}>{note}</GermanText>
    </View>
  );
}
