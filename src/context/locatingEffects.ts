import { estimatePosition } from '../device/estimate';
import { saveLocatingMemory } from '../device/locatingMemory';
import {
  checkAccess,
  openSettingsPage,
  requestAccess,
  requestPrecise,
} from '../device/locationPermission';
import { watchFixes } from '../device/position';
import { distanceM, type LatLon } from '../lib/geodesy/earth';
import { easeLook } from '../lib/locating/easeLook';
import type { Perform, Send } from '../lib/locating/locator';
import type { Access, Effect } from '../lib/locating/state';
import type { PanoramaApi } from './panoramaApi';

/** The rest of the app, as the location button uses it. */
export interface LocatingPorts {
  panorama: PanoramaApi;
  setPointing(on: boolean): void;
  chiefTown(timeZone: string): Promise<LatLon | null>;
  openSearch(): void;
  offerWayBack(goBack: () => void): void;
  reportSettingsFailure(): void;
}

/** After a shorter hop the view is much the same, and needs no way back. */
const WAY_BACK_FROM_M = 100;

function moveView(
  { panorama, offerWayBack }: LocatingPorts,
  { viewpoint, travel, tapped }: Extract<Effect, { type: 'moveView' }>,
): void {
  const { viewpoint: left, look } = panorama;
  panorama.move({
    viewpoint,
    travel,
    cause: 'locating',
    look: tapped ? easeLook(look) : undefined,
  });
  if (tapped && left && distanceM(left, viewpoint) > WAY_BACK_FROM_M) {
    offerWayBack(() =>
      panorama.move({ viewpoint: left, look, travel: 'fly', cause: 'choice' }),
    );
  }
}

/** A request that fails still needs an answer, or the button would wait for ever. */
function answer(request: Promise<Access>, send: Send): void {
  request.then(
    access => send({ type: 'accessAnswered', access }),
    () => send({ type: 'accessAnswered', access: 'denied' }),
  );
}

/** Carries out the state machine's effects. `ports` gives their latest values. */
export function effectPerformer(ports: () => LocatingPorts): Perform {
  let stopWatch: (() => void) | null = null;

  return (effect, send) => {
    switch (effect.type) {
      case 'checkAccess':
        checkAccess().then(
          access => send({ type: 'accessChecked', access }),
          () => send({ type: 'accessChecked', access: 'unasked' }),
        );
        break;
      case 'requestAccess':
        answer(requestAccess(), send);
        break;
      case 'requestPrecise':
        answer(requestPrecise(), send);
        break;
      case 'openSettings':
        openSettingsPage(effect.page).catch(ports().reportSettingsFailure);
        break;
      case 'startWatch':
        stopWatch = watchFixes(effect.precise, {
          onFix: fix => send({ type: 'fix', fix }),
          onRefused: () => send({ type: 'receiverRefused' }),
        });
        break;
      case 'stopWatch':
        stopWatch?.();
        break;
      case 'requestEstimate':
        void estimatePosition(ports().chiefTown).then(estimate =>
          send({ type: 'estimated', estimate }),
        );
        break;
      case 'openSearch':
        ports().openSearch();
        break;
      case 'moveView':
        moveView(ports(), effect);
        break;
      case 'markUser':
        ports().panorama.markUser(effect.position);
        break;
      case 'setPointing':
        ports().setPointing(effect.on);
        break;
      case 'remember':
        saveLocatingMemory(effect.memory);
        break;
    }
  };
}
