import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { tones } from '../../styles/tones';
import { useListingTexts } from '../listings/useListingTexts';
import { getEventName, NOTIFICATION_APPEARANCES } from './notificationAppearances';

function useNotificationTexts(notification) {
  const { t } = useTranslation();
  const { formatHeadline, formatWarmRent } = useListingTexts();
  const { formatRelativeDay, formatTime, joinParts } = useFormatters();
  const { kind, listing, applicantName, createdAt } = notification;
  const rent = listing && kind === 'listing_match' && formatWarmRent(listing);
  return {
    title: t(`notifications.titles.${getEventName(notification)}`),
    subject: listing
      ? joinParts([applicantName, formatHeadline(listing), rent])
      : t('saved.unavailable'),
    warning: kind === 'takedown_warning' ? t('notifications.takedownAdvice') : null,
    time: joinParts([formatRelativeDay(createdAt), formatTime(createdAt)]),
  };
}

function Thumbnail({ notification }) {
  const { icon, tone } = NOTIFICATION_APPEARANCES[getEventName(notification)];
  return (
    <View>
      <Photo photo={notification.listing?.coverPhoto} className="size-14 rounded-control" />
      <View
        className={clsx(
          'absolute -bottom-1.5 -end-1.5 size-7 items-center justify-center rounded-full border-2 border-surface',
          tones[tone].fillClassName,
        )}
      >
        <Icon name={icon} size="small" color={tones[tone].color} />
      </View>
    </View>
  );
}

export const NotificationRow = memo(function NotificationRow({ notification, onOpen }) {
  const { t } = useTranslation();
  const { title, subject, warning, time } = useNotificationTexts(notification);
  const { isRead } = notification;
  const labelParts = [!isRead && t('notifications.unread'), title, subject, warning, time];
  return (
    <Card variant={isRead ? 'outlined' : 'highlighted'}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(notification)}
        className="flex-row items-start gap-4 p-3.5 active:opacity-60"
      >
        <Thumbnail notification={notification} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text weight={isRead ? 'medium' : 'bold'} className="flex-1">
              {title}
            </Text>
            {!isRead && <View className="mt-1.5 size-2.5 rounded-full bg-action" />}
          </View>
          <Text color="muted-strong">{subject}</Text>
          {warning && <Text color="danger">{warning}</Text>}
          <Text variant="caption" color="muted-strong">
            {time}
          </Text>
        </View>
      </Pressable>
    </Card>
  );
});
