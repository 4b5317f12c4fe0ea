import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

export function useProducts() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}
