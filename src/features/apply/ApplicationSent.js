import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/feedback/Illustration';
import { SheetBody } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';

export function ApplicationSent({ application, onView, onDone }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('apply.viewApplication')} onPress={onView} />
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <View accessible role="alert" aria-live="polite" className="items-center gap-gap p-4">
        <Illustration icon="check-bold" />
        <Text variant="title" className="text-center">
          {t('apply.sent')}
        </Text>
        {application.priority && (
          <Badge tone="plus" icon="lightning-bolt" label={t('apply.sentWithPriority')} />
        )}
        <Text variant="label" weight="regular" color="muted" className="text-center">
          {t('apply.sentExplanation')}
        </Text>
      </View>
    </SheetBody>
  );
}
