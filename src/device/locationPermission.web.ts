import type { Access } from '../lib/locating/state';

export const CAN_OPEN_SETTINGS: boolean = false;

/** A browser does not say whether its positions are approximate. */
const ACCESS: Record<PermissionState, Access> = {
  granted: 'precise',
  prompt: 'unasked',
  denied: 'blocked',
};

function permission(): Promise<PermissionStatus> {
  return navigator.permissions.query({ name: 'geolocation' });
}

export async function checkAccess(): Promise<Access> {
  return ACCESS[(await permission()).state];
}

export async function requestAccess(): Promise<Access> {
  const before = await checkAccess();
  if (before !== 'unasked') {
    return before;
  }
  // Only a request for a position prompts. Its timeout starts once the user has agreed.
  const agreed = await new Promise<boolean>(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1 },
    ),
  );
  if (agreed) {
    return 'precise';
  }
  const after = await checkAccess();
  return after === 'unasked' ? 'denied' : after;
}

export const requestPrecise = requestAccess;

export function openSettingsPage(): Promise<void> {
  return Promise.reject(new Error('A page cannot open the browser’s settings'));
}

/** A site's permission can be changed while its page stays in front. */
export function onAccessChange(listener: (access: Access) => void): () => void {
  const watched = permission().then(status => {
    status.onchange = () => listener(ACCESS[status.state]);
    return status;
  });
  return () => {
    void watched.then(status => (status.onchange = null));
  };
}
