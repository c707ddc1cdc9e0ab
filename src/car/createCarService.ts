import type { Service, ServiceContext } from '../services/serviceContext';

export interface CarService extends Service {
  setPassenger: (isPassenger: boolean) => void;
}

export function createCarService(
  { platform, stores }: ServiceContext,
  _dependencies: { navigation: unknown; events: unknown },
): CarService {
  let unsubscribe = (): void => {};
  return {
    async start() {
      unsubscribe = platform.carDisplay.subscribe({
        onConnect: () => stores.car.setState({ isConnected: true }),
        onDisconnect: () => stores.car.setState({ isConnected: false, isPassenger: false }),
        onAction: () => {},
      });
    },
    stop: () => unsubscribe(),
    setPassenger: (isPassenger) => stores.car.setState({ isPassenger }),
  };
}
