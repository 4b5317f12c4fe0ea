import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { useViewingTimeFormatter } from './useViewingTimeFormatter';
import { getViewingState } from './viewingAppearances';
import { ViewingBadge } from './ViewingBadge';
import { useAnswerViewing } from './viewingMutations';

function ConfirmButton({ application }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { answerViewing, pendingStatus } = useAnswerViewing(application);
  return (
    <Button
      size="compact"
      label={t('viewings.confirm')}
      isBusy={pendingStatus !== null}
      isDisabled={!isOnline}
      onPress={() => answerViewing('confirmed')}
    />
  );
}

/** The viewing in one row. A seeker who has not answered can confirm it. */
export function ViewingStrip({ application, role }) {
  const { joinParts } = useFormatters();
  const formatViewingTime = useViewingTimeFormatter();
  const { id, viewing, listing } = application;
  const needsAnswer = role === 'seeker' && getViewingState(viewing) === 'proposed';
  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-control border border-brand-soft bg-brand-tint px-gap py-2">
      <View accessible className="shrink grow basis-32">
        <Text weight="medium">{formatViewingTime(viewing)}</Text>
        {role === 'seeker' && (
          <Text variant="caption" color="muted-strong">
            {joinParts([listing.street])}
          </Text>
        )}
      </View>
      {needsAnswer ? (
        <ConfirmButton key={id} application={application} />
      ) : (
        <ViewingBadge viewing={viewing} />
      )}
    </View>
  );
}
