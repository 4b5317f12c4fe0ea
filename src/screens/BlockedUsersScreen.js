import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useBlocks } from '../features/safety/blockQueries';
import { BlockRow } from '../features/safety/BlockRow';

export function BlockedUsersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <Screen>
      <ScreenHeader title={t('blocks.title')} />
      <PagedList
        query={query}
        renderItem={(block) => <BlockRow block={block} />}
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            message={t('blocks.empty')}
            actionLabel={t('common.back')}
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
