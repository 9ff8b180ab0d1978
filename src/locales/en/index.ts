import areas from './areas.json';
import common from './common.json';
import locating from './locating.json';
import search from './search.json';
import sensor from './sensor.json';
import view from './view.json';

export const en = { areas, common, locating, search, sensor, view };
