import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';

const ICONS = {
  done: { name: 'check-circle', color: 'success-mark' },
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  refused: { name: 'alert-circle', color: 'danger' },
  optional: { name: 'plus', color: 'action' },
};

/**
 * The end of a profile row. The whole row is the tap target.
 * @param {{ status: 'missing' | keyof typeof ICONS }} props
 */
export function StepMark({ status }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  if (status !== 'missing') return <Icon size="large" {...ICONS[status]} />;
  if (isNarrow) {
    return (
      <View aria-label={t('profile.add')} className="rounded-full bg-action p-1">
        <Icon name="plus" color="surface" />
      </View>
    );
  }
  return (
    <View className="rounded-control bg-action px-gap py-2.5">
      <Text weight="medium" color="surface">
        {t('profile.add')}
      </Text>
    </View>
  );
}
