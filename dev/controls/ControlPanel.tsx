import './controls.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DriveSimulator } from '../simulator/DriveSimulator';
import { systemUiStore } from '../simulator/systemUiStore';
import { ActivityLog } from './ActivityLog';
import { DriveControls } from './DriveControls';
import { Inbox } from './Inbox';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';

export function ControlPanel({ simulator }: { simulator: DriveSimulator }): ReactNode {
  const isOpen = useStore(systemUiStore, (state) => state.isControlPanelOpen);
  return (
    <aside className={isOpen ? 'controls controls-open' : 'controls'} aria-label="Simulator">
      <button
        className="controls-handle"
        aria-label="Simulator controls"
        aria-expanded={isOpen}
        onClick={() => systemUiStore.setState({ isControlPanelOpen: !isOpen })}
      >
        <Ionicons name={isOpen ? 'chevron-back' : 'chevron-forward'} size={14} color="white" />
      </button>
      <div className="controls-content">
        <DriveControls simulator={simulator} />
        <PhoneControls />
        <Inbox server={simulator.server} />
        <ActivityLog />
        <PermissionControls />
      </div>
    </aside>
  );
}
