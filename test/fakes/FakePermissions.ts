import type {
  PermissionName,
  PermissionProvider,
  PermissionState,
  PermissionStatus,
} from '../../src/platform/permissions';

export class FakePermissions implements PermissionProvider {
  state: PermissionState = {
    foregroundLocation: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    isLocationPrecise: true,
  };
  /** The user's answer to each system prompt. */
  promptResult: PermissionStatus = 'granted';
  requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  async getPermissions() {
    return { ...this.state };
  }

  async requestPermission(name: PermissionName) {
    this.requestedNames.push(name);
    this.state[name] = this.promptResult;
  }

  async openSystemSettings() {
    this.openSettingsCount += 1;
  }
}
