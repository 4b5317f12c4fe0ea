import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedSearchTexts } from './useSavedSearchTexts';

export function SavedSearchCard({ savedSearch, onOpen, onChangeMail, onDelete }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, summary } = useSavedSearchTexts(savedSearch);
  return (
    <Card>
      <View className="flex-row items-center pe-1.5">
        <Pressable
          role="button"
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-gap py-3.5 ps-3.5 active:opacity-60"
        >
          <IconBox icon="magnify" />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{title}</Text>
            <Text color="muted">{summary}</Text>
          </View>
        </Pressable>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('alerts.deleteSearch', { title })}
          isDisabled={!isOnline}
          onPress={() => onDelete({ id: savedSearch.id, title, summary })}
        />
      </View>
      <Divider />
      <SwitchRow
        label={t('alerts.mailSwitch')}
        value={savedSearch.isMailEnabled}
        isDisabled={!isOnline}
        onChange={onChangeMail}
        className="px-3.5 py-1"
      />
    </Card>
  );
}
