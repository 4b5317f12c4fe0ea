import { useEffect, useState } from 'react';
import { DeviceEventEmitter, Modal, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';

const PURCHASE_EVENT = 'fakeStorePurchase';

const OUTCOME_LABELS = {
  purchased: 'Complete purchase',
  cancelled: 'Cancel purchase',
  failed: 'Fail purchase',
  deferred: 'Defer purchase',
  unavailable: 'Report store unavailable',
};

/** Opens the dialog, and resolves to the chosen key of `OUTCOME_LABELS`. */
export function askForOutcome(period) {
  return new Promise((resolve) => DeviceEventEmitter.emit(PURCHASE_EVENT, { period, resolve }));
}

/** Stands in for the store's payment sheet. A dev entry renders it beside the app. */
export function FakeStoreDialog() {
  const [request, setRequest] = useState(null);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(PURCHASE_EVENT, setRequest);
    return () => subscription.remove();
  }, []);
  if (!request) return null;

  function chooseOutcome(outcome) {
    setRequest(null);
    request.resolve(outcome);
  }

  return (
    <Modal transparent onRequestClose={() => chooseOutcome('cancelled')}>
      <View className="flex-1 justify-center bg-scrim p-6">
        <View className="gap-2 rounded-sheet bg-surface p-5">
          <Text role="heading" variant="heading">
            Test store
          </Text>
          <Text color="muted">Bleibe Plus, {request.period}. No money is charged.</Text>
          {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
            <Button
              key={outcome}
              variant={outcome === 'purchased' ? 'dark' : 'secondary'}
              label={label}
              onPress={() => chooseOutcome(outcome)}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}
