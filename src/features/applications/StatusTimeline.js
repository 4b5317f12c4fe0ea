import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { tones } from '../../styles/tones';
import { ListerNote } from './ListerNote';
import { STATUS_APPEARANCES } from './statusAppearances';

/** A list's row has no timeline, but tells its first and its latest entry. */
function getKnownEntries({ timeline, status, listerNote, createdAt, updatedAt }) {
  if (timeline) return timeline;
  const firstEntry = { status: 'sent', createdAt };
  if (status === 'sent') return [firstEntry];
  return [firstEntry, { status, listerNote, createdAt: updatedAt }];
}

function TimelineEntry({ entry, role, noteSource, isLatest }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { icon, tone } = STATUS_APPEARANCES[entry.status];
  const { color, fillClassName } = tones[tone];
  return (
    <View className="flex-row gap-gap">
      <View className="items-center">
        <View className={clsx('size-8 items-center justify-center rounded-full', fillClassName)}>
          <Icon name={icon} size="small" color={color} />
        </View>
        {!isLatest && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1 gap-2', !isLatest && 'pb-4')}>
        <View accessible>
          <Text weight="medium">{t(`applications.status.${entry.status}`)}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(entry.createdAt)}
          </Text>
        </View>
        {entry.isCausedByClosing && <Text color="muted">{t('applications.listingClosed')}</Text>}
        {entry.listerNote && <ListerNote note={entry.listerNote} role={role} source={noteSource} />}
      </View>
    </View>
  );
}

export function StatusTimeline({ application, role }) {
  const { t } = useTranslation();
  const entries = getKnownEntries(application);
  return (
    <Section title={t('applications.timeline')}>
      <Card className="p-3.5">
        {entries.map((entry, index) => (
          <TimelineEntry
            key={entry.status}
            entry={entry}
            role={role}
            noteSource={{ sourceId: application.id, timelineIndex: application.timeline && index }}
            isLatest={index === entries.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
