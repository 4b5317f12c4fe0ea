import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GermanText } from '../../components/GermanText';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function SignalRow({ title, children }) {
  return (
    <View className="flex-row gap-2">
      <Icon name="alert-outline" color="warning" />
      <View className="flex-1 gap-1">
        <Text weight="medium" color="warning">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Each text signal with the sentence that raised it. */
export function FindingRows({ findings }) {
  const { t } = useTranslation();
  return findings.map(({ signal, sentence }) => (
    <SignalRow key={signal} title={t(`signals.names.${signal}`)}>
      <GermanText color="muted-strong">{sentence}</GermanText>
    </SignalRow>
  ));
}
