import areas from './areas.json';
import common from './common.json';
import imagery from './imagery.json';
import locating from './locating.json';
import map from './map.json';
import paths from './paths.json';
import photo from './photo.json';
import search from './search.json';
import sensor from './sensor.json';
import sky from './sky.json';
import tours from './tours.json';
import trails from './trails.json';
import view from './view.json';

export const en = {
  areas,
  common,
  imagery,
  locating,
  map,
  paths,
  photo,
  search,
  sensor,
  sky,
  tours,
  trails,
  view,
};
