export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type Units = (typeof UNIT_SYSTEMS)[number];

export const FEET_PER_METRE = 3.28084;
export const MILES_PER_KM = 0.621371;
