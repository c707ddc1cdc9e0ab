import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createServices } from '../src/services/createServices';
import { SimulatedCarDisplay } from './car/SimulatedCarDisplay';
import { Workbench } from './frame/Workbench';
import { createSimulatedPlatform } from './platform/createSimulatedPlatform';
import { SimulatedLocationProvider } from './platform/SimulatedLocationProvider';
import { DriveSimulator } from './simulator/DriveSimulator';
import { SimulatedClock } from './simulator/SimulatedClock';
import { simulatorStore } from './simulator/simulatorStore';
import { startSimulation } from './simulator/startSimulation';
import { systemUiStore } from './simulator/systemUiStore';

const clock = new SimulatedClock();
const location = new SimulatedLocationProvider();
const carDisplay = new SimulatedCarDisplay();
const services = createServices(createSimulatedPlatform({ carDisplay, clock, location }));
const simulator = new DriveSimulator(clock, location, services.stores);

const ready = services.start().then(() => startSimulation(simulator));
window.roadcue = { ready, services, simulator, simulatorStore, systemUiStore };

registerRootComponent(() => (
  <Workbench carDisplay={carDisplay} services={services} simulator={simulator} />
));
