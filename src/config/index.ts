import { displayName } from '../../app.json';
import { version } from '../../package.json';
import { PACK_HOST } from './packHost';
import settings from './settings.json';

export const APP_NAME: string = displayName;
export const APP_VERSION: string = version;

/** The folder of area packs, as a URL with no slash at its end. */
export { PACK_HOST };

/** Any server with the Ichnaea geolocate API will do. */
export const ESTIMATE_URL: string = settings.estimateUrl;

/** The open services ask callers to name the app and a way to reach its publisher. */
export const USER_AGENT = `MountainMap/${version} (${settings.contact})`;
