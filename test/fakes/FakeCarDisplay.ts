import type { CarAction, CarDisplay, CarFrame, CarListener } from '../../src/platform/carDisplay';

/** Records every frame, and lets a test act as the car and its driver. */
export class FakeCarDisplay implements CarDisplay {
  frames: CarFrame[] = [];
  private isConnected = false;
  private listener: CarListener | null = null;

  subscribe(listener: CarListener) {
    this.listener = listener;
    if (this.isConnected) {
      listener.onConnect();
    }
    return () => {
      this.listener = null;
    };
  }

  showFrame(frame: CarFrame) {
    if (!this.isConnected) {
      throw new Error('showFrame was called without a connected car');
    }
    this.frames.push(frame);
  }

  getLastFrame() {
    const frame = this.frames.at(-1);
    if (!frame) {
      throw new Error('showFrame has not been called');
    }
    return frame;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (isConnected) {
      this.listener?.onConnect();
    } else {
      this.listener?.onDisconnect();
    }
  }

  sendAction(action: CarAction) {
    this.listener?.onAction(action);
  }
}
