export const shiftCallables = {};
