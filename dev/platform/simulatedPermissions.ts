import type { PermissionProvider, PermissionState } from '../../src/platform/permissions';
import { simulatorStore } from '../simulator/simulatorStore';
import { systemUiStore } from '../simulator/systemUiStore';

export function updatePermissions(changes: Partial<PermissionState>): void {
  simulatorStore.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
}

export const simulatedPermissions: PermissionProvider = {
  getPermissions: async () => simulatorStore.getState().permissions,
  async requestPermission(name) {
    if (simulatorStore.getState().permissions[name] !== 'undetermined') {
      return;
    }
    const isAllowed = await new Promise<boolean>((submitAnswer) =>
      systemUiStore.setState({ permissionPrompt: { name, submitAnswer } }),
    );
    systemUiStore.setState({ permissionPrompt: null });
    updatePermissions({ [name]: isAllowed ? 'granted' : 'denied' });
  },
  // The simulator's controls stand for the system settings.
  async openSystemSettings() {
    systemUiStore.setState({ isControlPanelOpen: true });
    document.getElementById('permission-controls')?.focus();
  },
};
