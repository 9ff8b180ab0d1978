import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import {
  isGranted,
  type Access,
  type SettingsPage,
} from '../lib/locating/state';

const android = Platform.OS === 'android';
const FINE = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const COARSE = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
const WHEN_IN_USE = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_PURPOSE = 'PreciseViewpoint';

export const CAN_OPEN_SETTINGS: boolean = true;

function androidAccess(
  statuses: Record<typeof FINE | typeof COARSE, PermissionStatus>,
  whenDenied: Access,
): Access {
  if (statuses[FINE] === 'granted') {
    return 'precise';
  }
  if (statuses[COARSE] === 'granted') {
    return 'approximate';
  }
  return statuses[COARSE] === 'denied' ? whenDenied : 'blocked';
}

/** iOS says `denied` before it has asked, and `blocked` also when Location Services are off. */
async function iosAccess(status: PermissionStatus): Promise<Access> {
  if (status !== 'granted') {
    return status === 'denied' ? 'unasked' : 'blocked';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

export async function checkAccess(): Promise<Access> {
  return android
    ? androidAccess(await checkMultiple([FINE, COARSE]), 'unasked')
    : iosAccess(await check(WHEN_IN_USE));
}

/** Android 12 and later ignore a request for the fine permission alone. */
async function requestOnAndroid(): Promise<Access> {
  return androidAccess(await requestMultiple([FINE, COARSE]), 'denied');
}

/** Shows the system's prompt, unless the user has already given some access. */
export async function requestAccess(): Promise<Access> {
  const access = await checkAccess();
  if (isGranted(access)) {
    return access;
  }
  return android ? requestOnAndroid() : iosAccess(await request(WHEN_IN_USE));
}

export async function requestPrecise(): Promise<Access> {
  if (android) {
    return requestOnAndroid();
  }
  // iOS rejects when it will not show the prompt; the check then tells how things stand.
  await requestLocationAccuracy({ purposeKey: PRECISE_PURPOSE }).catch(
    () => null,
  );
  return checkAccess();
}

/** iOS lets an app open only its own page. */
export function openSettingsPage(page: SettingsPage): Promise<void> {
  return android && page === 'deviceSettings'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings('application');
}

/** On a phone the permission changes only while the app is in the background. */
export function onAccessChange(
  _listener: (access: Access) => void,
): () => void {
  return () => undefined;
}
