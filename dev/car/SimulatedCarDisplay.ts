import { createStore } from 'zustand/vanilla';

import type { CarAction, CarDisplay, CarFrame, CarListener } from '../../src/platform/carDisplay';
import type { Unsubscribe } from '../../src/types/common';

/** The head unit behind `CarScreen`. */
export class SimulatedCarDisplay implements CarDisplay {
  readonly frameStore = createStore<CarFrame | null>(() => null);
  private isConnected = false;
  private listener: CarListener | null = null;

  subscribe(listener: CarListener): Unsubscribe {
    this.listener = listener;
    if (this.isConnected) {
      listener.onConnect();
    }
    return () => {
      this.listener = null;
    };
  }

  showFrame(frame: CarFrame): void {
    this.frameStore.setState(frame, true);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) {
      return;
    }
    this.isConnected = isConnected;
    if (isConnected) {
      this.listener?.onConnect();
    } else {
      this.listener?.onDisconnect();
      this.frameStore.setState(null, true);
    }
  }

  sendAction(action: CarAction): void {
    this.listener?.onAction(action);
  }
}
