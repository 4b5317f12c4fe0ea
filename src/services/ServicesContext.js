import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Provides the device services that the entry point built (see `createDeviceServices`). */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}
