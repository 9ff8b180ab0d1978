import type { Page } from '@playwright/test';

export interface Reading {
  lat: number;
  lon: number;
  accuracyM?: number;
  altitudeM?: number;
  ageMs?: number;
}

/** What the user answers to the prompt; `systemOff` allows the site but has location switched off. */
type Setting = 'allow' | 'dismiss' | 'systemOff';

interface Controls {
  setting: Setting;
  prompts: number;
  started: number;
  watchers: Map<number, PositionCallback>;
}
declare const receiver: Controls;

function standIn(setting: Setting) {
  const controls: Controls = {
    setting,
    prompts: 0,
    started: 0,
    watchers: new Map(),
  };
  const denied = { code: 1, PERMISSION_DENIED: 1 } as GeolocationPositionError;
  const timedOut = {
    code: 3,
    PERMISSION_DENIED: 1,
  } as GeolocationPositionError;
  let state = 'prompt';
  Object.assign(window, { receiver: controls });
  navigator.permissions.query = async () => ({ state }) as PermissionStatus;
  Object.assign(navigator.geolocation, {
    getCurrentPosition(_report: PositionCallback, fail: PositionErrorCallback) {
      controls.prompts++;
      if (controls.setting !== 'dismiss') state = 'granted';
      fail(state === 'granted' ? timedOut : denied);
    },
    watchPosition(report: PositionCallback, fail: PositionErrorCallback) {
      controls.watchers.set(++controls.started, report);
      if (controls.setting !== 'allow') queueMicrotask(() => fail(denied));
      return controls.started;
    },
    clearWatch: (id: number) => controls.watchers.delete(id),
  });
}

/** A receiver under the test's control: Chromium's own has no silence, altitude or cache. */
export async function installReceiver(page: Page, setting: Setting = 'allow') {
  await page.addInitScript(standIn, setting);
  return {
    set: (next: Setting) =>
      page.evaluate(value => (receiver.setting = value), next),

    counts: () =>
      page.evaluate(() => ({
        prompts: receiver.prompts,
        started: receiver.started,
        watchers: receiver.watchers.size,
      })),

    /** Waits for a watcher, then gives it these readings in turn. */
    async report(...readings: Reading[]) {
      await page.waitForFunction(() => receiver.watchers.size > 0);
      await page.evaluate(all => {
        for (const {
          lat,
          lon,
          accuracyM = 8,
          altitudeM = null,
          ageMs = 0,
        } of all) {
          const coords = {
            latitude: lat,
            longitude: lon,
            accuracy: accuracyM,
            altitude: altitudeM,
            speed: null,
          };
          const position = {
            coords,
            timestamp: Date.now() - ageMs,
          } as GeolocationPosition;
          receiver.watchers.forEach(report => report(position));
        }
      }, readings);
    },
  };
}
