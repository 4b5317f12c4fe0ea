import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/feedback/Notice';
import { ListerNote } from '../applications/ListerNote';

/** What precedes the first message: a hint, and the notes of the lister's replies. */
export function ThreadIntroduction({ application: { id, role, timeline = [] } }) {
  const { t } = useTranslation();
  return (
    <View className="gap-gap px-gutter py-gap">
      {role === 'seeker' ? (
        <Notice icon="shield-check-outline" message={t('applications.paymentWarning')} />
      ) : (
        <Notice icon="message-text-outline" message={t('threads.listerHint')} />
      )}
      {timeline.map(
        ({ status, listerNote }, index) =>
          listerNote && (
            <ListerNote
              key={status}
              note={listerNote}
              role={role}
              source={{ sourceId: id, timelineIndex: index }}
            />
          ),
      )}
    </View>
  );
}
