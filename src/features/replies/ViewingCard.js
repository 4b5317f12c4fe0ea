import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useViewingTimeFormatter } from './useViewingTimeFormatter';
import { getViewingState } from './viewingAppearances';
import { ViewingBadge } from './ViewingBadge';
import { useAddToCalendar, useAnswerViewing } from './viewingMutations';
import { ViewingTimeSheet } from './ViewingTimeSheet';

function CardButton({ variant = 'secondary', ...buttonProps }) {
  return <Button variant={variant} size="compact" className="shrink grow" {...buttonProps} />;
}

function CalendarButton({ application }) {
  const { t } = useTranslation();
  const { mutate: addToCalendar, isPending } = useAddToCalendar(application);
  return (
    <CardButton
      variant="tinted"
      icon="calendar-plus"
      label={t('viewings.addToCalendar')}
      isBusy={isPending}
      onPress={() => addToCalendar()}
    />
  );
}

function AnswerButtons({ application }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { answerViewing, pendingStatus } = useAnswerViewing(application);
  const answers = [
    { status: 'declined', label: t('viewings.decline') },
    { status: 'confirmed', label: t('viewings.confirm'), variant: 'primary' },
  ];
  return answers
    .filter(({ status }) => status !== application.viewing.status)
    .map(({ status, ...buttonProps }) => (
      <CardButton
        key={status}
        {...buttonProps}
        isBusy={pendingStatus === status}
        isDisabled={!isOnline || pendingStatus !== null}
        onPress={() => answerViewing(status)}
      />
    ));
}

function ProposeButton({ application }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <CardButton
        label={application.viewing ? t('viewings.proposeAnother') : t('viewings.propose')}
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <ViewingTimeSheet
        application={application}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </>
  );
}

/** The viewing with each action of `role`. A lister without a viewing can propose a time. */
export function ViewingCard({ application, role }) {
  const { t } = useTranslation();
  const formatViewingTime = useViewingTimeFormatter();
  const { viewing, allowedActions, listing } = application;
  const state = viewing && getViewingState(viewing);
  const canAnswer = role === 'seeker' && state !== 'past';
  const canPropose = allowedActions.includes('propose_viewing');
  // An inbox row, which stands in while the application loads, has no listing.
  const canAddToCalendar = state === 'confirmed' && Boolean(listing);

  if (!viewing && !canPropose) return null;
  return (
    <Card className="gap-gap p-3.5">
      <View accessible className="flex-row gap-gap">
        <IconBox icon="calendar-clock-outline" />
        <View className="flex-1 items-start gap-1">
          <Text variant="caption" weight="medium" color="muted">
            {t('viewings.title')}
          </Text>
          <Text variant="label">{viewing ? formatViewingTime(viewing) : t('viewings.noTime')}</Text>
          {viewing && <ViewingBadge viewing={viewing} />}
        </View>
      </View>
      {(canAnswer || canPropose || canAddToCalendar) && (
        <View className="flex-row flex-wrap gap-2">
          {canAnswer && <AnswerButtons application={application} />}
          {canPropose && <ProposeButton application={application} />}
          {canAddToCalendar && <CalendarButton application={application} />}
        </View>
      )}
    </Card>
  );
}
