import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { MenuRow } from '../../components/Menu';
import { useFormatters } from '../../i18n/useFormatters';
import { UnblockButton } from './UnblockButton';

export const BlockRow = memo(function BlockRow({ block }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <MenuRow
        title={block.name}
        description={t('blocks.since', { date: formatDate(block.createdAt) })}
        action={
          <UnblockButton
            blockId={block.id}
            accessibilityLabel={t('blocks.unblockName', { name: block.name })}
          />
        }
      />
    </Card>
  );
});
