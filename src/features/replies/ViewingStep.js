import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { tones } from '../../styles/tones';
import { useViewingTimeFormatter } from './useViewingTimeFormatter';
import { VIEWING_APPEARANCES } from './viewingAppearances';

/** A thread's entry for a proposed, confirmed or declined time. Each party reads it translated. */
export function ViewingStep({ message: { kind, viewingStartsAt }, timeZone }) {
  const { t } = useTranslation();
  const formatViewingTime = useViewingTimeFormatter();
  const status = kind.replace('viewing_', '');
  const { icon, tone } = VIEWING_APPEARANCES[status];
  const time = formatViewingTime({ startsAt: viewingStartsAt, timeZone });
  return (
    <View className="flex-row items-center gap-2 self-center rounded-control bg-input px-gap py-2">
      <Icon name={icon} size="small" color={tones[tone].color} />
      <Text variant="caption" weight="medium" color="muted-strong" className="shrink">
        {t(`viewings.steps.${status}`, { time })}
      </Text>
    </View>
  );
}
