import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { goBack } from '../utils/goBack';

interface LeaveGuard {
  /** Props for the `ConfirmDialog` that asks before the text is discarded. */
  dialogProps: { isVisible: boolean; onConfirm: () => void; onCancel: () => void };
  /** Closes the screen without asking. */
  leaveScreen: () => void;
}

/** Asks before a back button or gesture discards typed text. */
export function useLeaveGuard(hasUnsavedText: boolean): LeaveGuard {
  const [status, setStatus] = useState<'editing' | 'asking' | 'leaving'>('editing');
  const disablePrevention = usePreventRemove(hasUnsavedText && status !== 'leaving', () =>
    setStatus('asking'),
  );

  function leaveScreen(): void {
    setStatus('leaving');
    disablePrevention();
    goBack();
  }

  return {
    dialogProps: {
      isVisible: status === 'asking',
      onConfirm: leaveScreen,
      onCancel: () => setStatus('editing'),
    },
    leaveScreen,
  };
}
