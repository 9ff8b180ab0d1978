/** Shows or hides the sky map's grid. */
export type ToSky = { type: 'skyGrid'; shown: boolean };
