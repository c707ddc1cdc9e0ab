export { createCameraTargetSet, createEventTargetSet, type TargetSet } from './alerts/targets';
export { createEngineState, updateEngine } from './engine';
export { engineMemorySchema, type EngineMemory } from './memory';
export { approachMapSchema } from './roads/roadNetwork';
export { createAlertRoute, type AlertRoute } from './roads/routeRoads';
export type { EngineContext, EngineEffect, EngineInput } from './types';
