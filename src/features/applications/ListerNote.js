import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GermanText } from '../../components/GermanText';
import { Text } from '../../components/Text';
import { Translation } from '../translations/Translation';

/** `role` is the reader's side. A seeker can translate a note that has its translation `source`. */
export function ListerNote({ note, role, source, numberOfLines }) {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 rounded-control border border-brand-soft bg-brand-tint px-gap py-2.5">
      <Text variant="caption" weight="medium" color="muted-strong">
        {t(`applications.noteTitle.${role}`)}
      </Text>
      <GermanText numberOfLines={numberOfLines}>{note}</GermanText>
      {source && role === 'seeker' && (
        <Translation sourceKind="lister_note" {...source} text={note} />
      )}
    </View>
  );
}
