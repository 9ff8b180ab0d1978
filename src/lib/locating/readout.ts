import { promptOf, type Prompt } from './prompt';
import type { LocatingState } from './state';
import { isCentred, receptionOf, statusOf, type Status } from './status';

export type ButtonLook = 'idle' | 'searching' | 'centred' | 'pointing' | 'off';

/** All that the screen shows of the state. */
export interface Readout {
  button: ButtonLook;
  status: Status;
  prompt: Prompt | null;
}

function buttonLook(state: LocatingState): ButtonLook {
  const reception = receptionOf(state);
  if (isCentred(reception)) {
    return state.pointing ? 'pointing' : 'centred';
  }
  switch (reception.kind) {
    case 'searching':
    case 'noFix':
    case 'lost':
      return 'searching';
    case 'denied':
    case 'blocked':
    case 'servicesOff':
      return 'off';
    default:
      return 'idle';
  }
}

export function readoutOf(state: LocatingState): Readout {
  return {
    button: buttonLook(state),
    status: statusOf(state),
    prompt: promptOf(state),
  };
}
