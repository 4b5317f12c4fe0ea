import { clsx } from 'clsx';

import { DirectionView } from '../../components/Direction';
import { useServices } from '../../services/ServicesContext';

/** The device's map, which no language mirrors. `className` sets its size; `children` lie on it. */
export function MapFrame({ className, children, ...mapProps }) {
  const { MapView } = useServices();
  return (
    <DirectionView direction="ltr" className={clsx('overflow-hidden bg-input', className)}>
      <MapView {...mapProps} />
      {children}
    </DirectionView>
  );
}
