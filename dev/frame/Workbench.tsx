import './workbench.css';

import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../../src/services/createServices';
import { CarScreen } from '../car/CarScreen';
import type { SimulatedCarDisplay } from '../car/SimulatedCarDisplay';
import { ControlPanel } from '../controls/ControlPanel';
import type { DriveSimulator } from '../simulator/DriveSimulator';
import { simulatorStore } from '../simulator/simulatorStore';
import { Phone } from './Phone';

interface WorkbenchProps {
  carDisplay: SimulatedCarDisplay;
  services: Services;
  simulator: DriveSimulator;
}

/** The dev entry's page: the phone, the car's screen and the simulator's controls. */
export function Workbench({ carDisplay, services, simulator }: WorkbenchProps): ReactNode {
  const isCarConnected = useStore(simulatorStore, (state) => state.isCarConnected);
  useEffect(() => carDisplay.setConnected(isCarConnected), [carDisplay, isCarConnected]);

  return (
    <div className="workbench">
      <div className="devices">
        <Phone services={services} />
        {isCarConnected && (
          <section className="car" aria-label="Car screen">
            <CarScreen display={carDisplay} services={services} />
          </section>
        )}
      </div>
      <ControlPanel simulator={simulator} />
    </div>
  );
}
