export const car = {};
