import { App } from '../src/app/App';
import { FakeStoreDialog } from './billing/FakeStoreDialog';

export function DevApp({ services }) {
  return (
    <>
      <App services={services} />
      <FakeStoreDialog />
    </>
  );
}
