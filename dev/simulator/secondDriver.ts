import type { DriveSimulator } from './DriveSimulator';
import { SAMPLE_REPORTS } from './sampleEvents';
import { simulatorStore } from './simulatorStore';
import { logActivity, logError } from './systemUiStore';

const SECOND_DRIVER_EMAIL = 'second-driver@example.com';
const REPORT_DISTANCE_M = 900;
const FIRST_REPORT_DELAY_MS = 75_000;
/** Keeps the second driver under the limit of 10 reports an hour. */
const REPORT_INTERVAL_MS = 7 * 60_000;

/** Has another driver report an event on the road ahead of the simulated car. */
export async function reportEventAhead(simulator: DriveSimulator): Promise<void> {
  const pose = simulator.getPoseAhead(REPORT_DISTANCE_M) ?? simulatorStore.getState().pose;
  const report = SAMPLE_REPORTS[Math.floor(Math.random() * SAMPLE_REPORTS.length)];
  if (pose && report) {
    await simulator.server.reportEvent(SECOND_DRIVER_EMAIL, { ...pose, ...report });
    logActivity('simulator', `Second driver reported: ${report.comment}`);
  }
}

export function scheduleReports(simulator: DriveSimulator, delayMs = FIRST_REPORT_DELAY_MS): void {
  setTimeout(() => {
    if (simulatorStore.getState().isSecondDriverActive) {
      reportEventAhead(simulator).catch(logError);
    }
    scheduleReports(simulator, REPORT_INTERVAL_MS);
  }, delayMs);
}
