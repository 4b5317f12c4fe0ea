import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { StatusTabs } from '../components/StatusTabs';
import { ApplicationCardWithReplies } from '../features/replies/ApplicationCardWithReplies';
import { ALL_STATUSES, useApplications } from '../features/applications/applicationQueries';
import { EmptyFilterState } from '../features/applications/EmptyFilterState';

const STATUS_GROUPS = [ALL_STATUSES, 'waiting', 'invited', 'decided'];

const renderCard = (application) => <ApplicationCardWithReplies application={application} />;

export function ApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [statusGroup, setStatusGroup] = useState(ALL_STATUSES);
  const { query, counts } = useApplications(statusGroup);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const options = STATUS_GROUPS.map((value) => ({
    value,
    label: t(`applications.groups.${value}`),
    count: counts?.[value],
  }));
  const emptyState = counts?.all ? (
    <EmptyFilterState onShowAll={() => setStatusGroup(ALL_STATUSES)} />
  ) : (
    <EmptyState
      icon="send-outline"
      title={t('applications.empty.title')}
      message={t('applications.empty.message')}
      actionLabel={t('applications.findHome')}
      onAction={() => navigation.navigate('Search')}
    />
  );

  return (
    <Screen>
      <ScreenHeader isTab title={t('tabs.Applications')} />
      {counts?.all !== 0 && (
        <StatusTabs options={options} value={statusGroup} onChange={setStatusGroup} />
      )}
      <PagedList
        key={statusGroup}
        ref={listRef}
        query={query}
        renderItem={renderCard}
        emptyState={emptyState}
      />
    </Screen>
  );
}
