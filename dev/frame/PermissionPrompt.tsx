import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../src/platform/permissions';
import { systemUiStore } from '../simulator/systemUiStore';

const QUESTIONS: Record<PermissionName, string> = {
  foregroundLocation: 'Allow “Roadcue” to use your location?',
  backgroundLocation: 'Allow “Roadcue” to also use your location when you are not using the app?',
  notifications: '“Roadcue” would like to send you notifications',
};

export function PermissionPrompt(): ReactNode {
  const prompt = useStore(systemUiStore, (state) => state.permissionPrompt);
  if (!prompt) {
    return null;
  }
  return (
    <div className="permission-prompt">
      <div role="alertdialog" aria-label="System permission prompt">
        <p>{QUESTIONS[prompt.name]}</p>
        <button onClick={() => prompt.submitAnswer(false)}>Don’t Allow</button>
        <button onClick={() => prompt.submitAnswer(true)}>Allow</button>
      </div>
    </div>
  );
}
