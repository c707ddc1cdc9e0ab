import type { SimulatedCarDisplay } from './SimulatedCarDisplay';

export function CarScreen(_props: { display: SimulatedCarDisplay; services: unknown }) {
  return null;
}
