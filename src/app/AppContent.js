import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DirectionView } from '../components/Direction';
import { ToastHost } from '../components/feedback/Toast';
import { selectIsSignedIn } from '../features/session/sessionSlice';
import { getLanguage } from '../i18n/languages';
import { RootNavigator } from '../navigation/RootNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { RenderErrorView } from './RenderErrorView';
import { SessionTasks } from './SessionTasks';

export function AppContent({ onReady }) {
  const { i18n } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <DirectionView direction={getLanguage(i18n.language).direction} className="flex-1">
      <ErrorBoundary FallbackComponent={RenderErrorView}>
        <RootNavigator onReady={onReady} />
        {isSignedIn && <SessionTasks />}
      </ErrorBoundary>
      <ToastHost />
    </DirectionView>
  );
}
