import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import type { SkyState } from '../../lib/sky/skyState';
import { skies } from '../../styles/tokens';

interface MoonGlyphProps {
  sky: Pick<SkyState, 'moonLighting'>;
}

const SIZE_PT = 28;
/** Golden, or a full moon on a white card would read as an empty ring. */
const MOONLIGHT = '#F7DE94';

/** The moon as it stands in the sky, its lit side toward the sun. */
export function MoonGlyph({ sky }: MoonGlyphProps): ReactElement {
  const [right, up, toward] = sky.moonLighting;
  // A half disc lit from the right, closed by the half ellipse between day and night.
  const lit = `M0-10A10 10 0 0 1 0 10A${(10 * Math.abs(toward)).toFixed(2)} 10 0 0 ${toward > 0 ? 1 : 0} 0-10`;
  return (
    <Svg width={SIZE_PT} height={SIZE_PT} viewBox="-13 -13 26 26">
      <Circle r={13} fill={skies.dusk.zenith} />
      <Circle r={10} fill={skies.dusk.deep} />
      <Path
        d={lit}
        fill={MOONLIGHT}
        transform={`rotate(${(-Math.atan2(up, right) / RAD_PER_DEG).toFixed(1)})`}
      />
    </Svg>
  );
}
