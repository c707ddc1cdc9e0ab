import type { car as english } from '../en/car';

export const car: typeof english = {};
