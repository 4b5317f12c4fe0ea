import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/Text';
import { useRequestSignInCode } from './sessionMutations';

const RESEND_DELAY_MS = 30_000;
const TICK_INTERVAL_MS = 1000;

/** Counts against the clock, because timers pause while the user is in their mail app. */
function useCountdown(durationMs) {
  const [endTime] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingMs(Math.max(endTime - Date.now(), 0)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endTime]);
  return Math.ceil(remainingMs / 1000);
}

function ResendButton({ isBusy, onPress }) {
  const { t } = useTranslation();
  const seconds = useCountdown(RESEND_DELAY_MS);
  if (seconds === 0) {
    return <Button variant="link" label={t('signIn.resend')} isBusy={isBusy} onPress={onPress} />;
  }
  return (
    <Text color="muted" className="text-center">
      {t('signIn.resendCountdown', { seconds })}
    </Text>
  );
}

export function ResendCode({ email, onResent }) {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const [resendCount, setResendCount] = useState(0);

  function handleResent() {
    setResendCount(resendCount + 1);
    onResent();
  }

  return (
    <>
      {requestCode.isSuccess && <Notice tone="success" message={t('signIn.resent')} />}
      <ErrorNotice error={requestCode.error} />
      <ResendButton
        key={resendCount}
        isBusy={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleResent })}
      />
    </>
  );
}
