import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components/Text';
import { CompletionRing } from './CompletionRing';

/** The meter, the name and the next step. A tap opens that step, or else the name. */
export function IdentityCard({ profile, onOpenStep }) {
  const { t } = useTranslation();
  const [nextStep] = profile.missingSteps;

  function getStatusText() {
    if (nextStep) return t('profile.nextStep', { step: t(`profile.steps.${nextStep}`) });
    return profile.edits.length > 0 ? t('profile.hasUnsentEdits') : t('profile.ready');
  }

  return (
    <View className="flex-row items-center gap-gap p-3.5">
      <CompletionRing percentage={profile.completeness} />
      <Pressable
        role="button"
        onPress={() => onOpenStep(nextStep ?? 'name')}
        className="min-h-touch flex-1 justify-center active:opacity-60"
      >
        <Text variant="heading">{profile.displayName ?? t('profile.welcome')}</Text>
        <Text color="muted">{getStatusText()}</Text>
      </Pressable>
    </View>
  );
}
