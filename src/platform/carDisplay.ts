export interface CarDisplay {}
