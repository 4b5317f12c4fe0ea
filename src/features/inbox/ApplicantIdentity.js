import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { STATUS_APPEARANCES } from '../applications/statusAppearances';

function getInitials(displayName) {
  const words = displayName.split(' ');
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => word.charAt(0).toUpperCase()).join('');
}

function Avatar({ applicant }) {
  return (
    <View aria-hidden className="size-touch items-center justify-center rounded-full bg-brand-soft">
      {applicant ? (
        <Text weight="medium" color="warning" maxFontSizeMultiplier={1}>
          {getInitials(applicant.displayName)}
        </Text>
      ) : (
        <Icon name="account-off-outline" color="warning" />
      )}
    </View>
  );
}

function Badges({ application: { priority, status }, className }) {
  const { t } = useTranslation();
  return (
    <View className={className}>
      {priority && <Badge tone="plus" icon="lightning-bolt" label={t('inbox.priority')} />}
      <Badge
        tone={status === 'sent' ? 'warning' : STATUS_APPEARANCES[status].tone}
        label={t(`inbox.status.${status}`)}
      />
    </View>
  );
}

/** Name, occupation, priority and status. `leading` replaces the avatar. */
export function ApplicantIdentity({ application, leading }) {
  const { t } = useTranslation();
  const { formatRelativeDay, joinParts } = useFormatters();
  const isNarrow = useIsNarrow();
  const { applicant, createdAt } = application;
  const sendingDay = preventLineBreaks(formatRelativeDay(createdAt));
  return (
    <View className="flex-row items-center gap-gap">
      {leading ?? <Avatar applicant={applicant} />}
      <View className="flex-1">
        <Text variant="label">{applicant?.displayName ?? t('inbox.deletedAccount')}</Text>
        <Text color="muted-strong" numberOfLines={2}>
          {joinParts([applicant?.occupation, sendingDay])}
        </Text>
        {isNarrow && <Badges application={application} className="flex-row flex-wrap gap-1 pt-1" />}
      </View>
      {!isNarrow && <Badges application={application} className="max-w-[45%] items-end gap-1" />}
    </View>
  );
}
