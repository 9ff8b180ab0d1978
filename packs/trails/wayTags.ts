import { GRADES, type Grade } from '../../src/lib/trails/grade';
import type { Way } from '../../src/lib/trails/network';
import { tidy } from '../features/sourceText';
import type { Tags } from '../features/types';

const HIGHWAYS: Record<Way['kind'], RegExp> = {
  trail: /^(path|footway|track|steps|bridleway|cycleway)$/,
  street: /^(pedestrian|living_street|residential|service|unclassified|road)$/,
  road: /^(tertiary|secondary|primary|trunk)(_link)?$/,
};
/** These are closed to walkers in many countries, unless their tags say otherwise. */
const NEEDS_LEAVE = /^(cycleway|trunk|trunk_link)$/;
const OPEN =
  /^(yes|designated|official|permissive|public|destination|unknown)$/;
const PAVEMENT = /^(sidewalk|crossing|traffic_island|access_aisle)$/;

const SAC_SCALE = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];
/** From local to international. */
const NETWORKS = ['lwn', 'rwn', 'nwn', 'iwn'];
const MOST_NUMBERS = 2;
const LONGEST_TEXT = 120;

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function textOf(value: string = ''): string | null {
  return [...tidy(value)].slice(0, LONGEST_TEXT).join('') || null;
}

/** Of a way or a gate. Any restriction that is not known to admit the public counts. */
function forbidsWalkers({ foot, access }: Tags): boolean {
  const rule = foot ?? access;
  return rule !== undefined && !rule.split(';').some(one => OPEN.test(one));
}

export function blocksWalkers(node: Tags): boolean {
  return (
    isSet(node.barrier) &&
    (forbidsWalkers(node) || (node.locked === 'yes' && !node.foot))
  );
}

function kindOf({ highway = '' }: Tags): Way['kind'] | undefined {
  const kinds = Object.keys(HIGHWAYS) as Way['kind'][];
  return kinds.find(kind => HIGHWAYS[kind].test(highway));
}

export function isWalkable(tags: Tags): boolean {
  if (!kindOf(tags) || forbidsWalkers(tags)) {
    return false;
  }
  const needsLeave = NEEDS_LEAVE.test(tags.highway) || isSet(tags.motorroad);
  const hasLeave =
    'foot' in tags || /^(both|left|right|yes)$/.test(tags.sidewalk);
  const isClimb = 'via_ferrata_scale' in tags && !('sac_scale' in tags);
  return (hasLeave || !needsLeave) && !isClimb;
}

export function isHikingRoute({ route, state }: Tags): boolean {
  return /^(hiking|foot)$/.test(route) && state !== 'proposed';
}

/** Where several are given, the hardest. */
export function gradeOf({ sac_scale = '' }: Tags): Grade {
  const steps = sac_scale
    .split(/[;,/-]/)
    .map(part => part.trim().toLowerCase())
    .map(part =>
      Number(/^t([1-6])\+?$/.exec(part)?.[1] ?? SAC_SCALE.indexOf(part) + 1),
    );
  return GRADES[Math.max(...steps)];
}

/** A walkable way, given the hiking routes that follow it. */
export function wayOf(tags: Tags, routes: Tags[]): Way {
  const kind = kindOf(tags)!;
  const grade = gradeOf(tags);
  const ranked = [...routes].sort(
    (a, b) => NETWORKS.indexOf(b.network) - NETWORKS.indexOf(a.network),
  );
  const numbers = new Set(ranked.flatMap(route => textOf(route.ref) ?? []));
  const routeName = ranked.map(route => textOf(route.name)).find(Boolean);
  const isTunnel = isSet(tags.tunnel);
  const isPath =
    kind === 'trail' && !PAVEMENT.test(tags.footway) && !isSet(tags.area);
  return {
    name: textOf(tags.name) ?? routeName ?? null,
    ref: [...numbers].slice(0, MOST_NUMBERS).join(', ') || textOf(tags.ref),
    grade,
    kind,
    isDrawn: !isTunnel && (isPath || routes.length > 0 || grade !== 'unknown'),
    isOffGround: isTunnel || isSet(tags.bridge),
  };
}
