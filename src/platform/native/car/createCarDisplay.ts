import { HybridAutoPlay } from '@iternio/react-native-auto-play';

import type { CarDisplay, CarListener } from '../../carDisplay';
import { createCarConnection, logTemplateError, type CarConnection } from './createCarConnection';

export function createCarDisplay(): CarDisplay {
  let listener: CarListener | null = null;
  let connection: CarConnection | null = null;

  return {
    subscribe(newListener) {
      listener = newListener;
      const removeListeners = [
        // The library also calls this when the car connected before JavaScript started.
        HybridAutoPlay.addListener('didConnect', newListener.onConnect),
        HybridAutoPlay.addListener('didDisconnect', () => {
          const closedConnection = connection;
          connection = null;
          newListener.onDisconnect();
          closedConnection?.close();
        }),
      ];
      return () => removeListeners.forEach((removeListener) => removeListener());
    },
    showFrame(frame) {
      try {
        connection ??= createCarConnection(frame, (action) => listener?.onAction(action));
        connection.showFrame(frame);
      } catch (error) {
        logTemplateError(error);
      }
    },
  };
}
