import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { ApiError } from '../../api/ApiError';
import { MenuRow } from '../../components/Menu';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles/tokens';
import { selectToken } from '../session/sessionSlice';

const EXPORT_FILE = { fileName: 'bleibe-export.zip', mimeType: 'application/zip' };

/** Downloads the archive and hands it to the system's share sheet. */
export function ExportRow() {
  const { t } = useTranslation();
  const { apiUrl, files } = useServices();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  const download = useMutation({
    mutationFn: () =>
      files
        .openRemoteFile({ url: `${apiUrl}/account/export`, token, ...EXPORT_FILE })
        .catch(({ message }) => {
          throw new ApiError({ code: 'export_failed', message });
        }),
  });
  return (
    <MenuRow
      icon="tray-arrow-down"
      title={t('safety.export')}
      description={t('safety.exportHint')}
      trailing={download.isPending ? <ActivityIndicator color={colors.brand} /> : undefined}
      isDisabled={!isOnline || download.isPending}
      onPress={download.mutate}
    />
  );
}
