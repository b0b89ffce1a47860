import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Provides the device services that the entry point created. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}
