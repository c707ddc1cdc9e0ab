import type { GoogleSignIn } from '../../src/platform/googleSignIn';
import { FakeAudio } from './FakeAudio';
import { FakeCarDisplay } from './FakeCarDisplay';
import { FakeDevice } from './FakeDevice';
import { FakeLocation } from './FakeLocation';
import { FakeMap } from './FakeMap';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeStorage } from './FakeStorage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

export function createFakePlatform() {
  const map = new FakeMap();
  return {
    config: { apiUrl: 'http://localhost', version: '1.0.0', contactEmail: 'help@example.com' },
    audio: new FakeAudio(),
    carDisplay: new FakeCarDisplay(),
    device: new FakeDevice(),
    googleSignIn: null as GoogleSignIn | null,
    location: new FakeLocation(),
    network: new FakeNetwork(),
    notifier: new FakeNotifier(),
    permissions: new FakePermissions(),
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
    map,
    MapView: map.MapView,
  };
}
