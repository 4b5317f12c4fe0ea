import { createContext, use } from 'react';

export const ApiContext = createContext(null);

export function useApi() {
  return use(ApiContext);
}
