import type { DriveSimulator } from './DriveSimulator';
import { scheduleReports } from './secondDriver';
import { reinstallApp, simulatorStore } from './simulatorStore';
import { logError } from './systemUiStore';

export async function startSimulation(simulator: DriveSimulator): Promise<void> {
  await placeCarOnMap(simulator).catch(logError);
  simulator.start();
  scheduleReports(simulator);
}

/** After a reload the car continues where it was; on first open it approaches a camera. */
async function placeCarOnMap(simulator: DriveSimulator): Promise<void> {
  const { digest, main_road_positions: positions } = await simulator.server.fetchLoadedMap();
  const { mapDigest, pose } = simulatorStore.getState();
  if (mapDigest !== null && mapDigest !== digest) {
    // A new map comes with a new database, in which the stored position and account do not exist.
    reinstallApp();
    return;
  }
  simulatorStore.setState({ mapDigest: digest });
  if (pose === null) {
    await simulator.approachCamera('fixed').catch((error: unknown) => {
      logError(error);
      simulator.placeCar({ ...positions[0], courseDeg: 0 });
    });
  }
}
