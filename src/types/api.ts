import type { components } from './openapi';

export type ApiSchemas = components['schemas'];

export type ErrorCode = ApiSchemas['ErrorCode'];
export type Camera = ApiSchemas['Camera'];
export type CameraKind = ApiSchemas['CameraKind'];
export type CameraTile = ApiSchemas['CameraTile'];
export type RoadEvent = ApiSchemas['RoadEvent'];
export type EventType = ApiSchemas['EventType'];
export type Place = ApiSchemas['Place'];
export type PlaceCategory = ApiSchemas['PlaceCategory'];
export type Route = ApiSchemas['Route'];
export type RouteStep = ApiSchemas['RouteStep'];
export type Maneuver = ApiSchemas['Maneuver'];
export type Lane = ApiSchemas['Lane'];
export type User = ApiSchemas['User'];
