import { use } from 'react';

import { ServicesContext } from '../contexts/ServicesContext';
import type { Services } from '../services/createServices';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
