import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { skies } from '../../styles/tokens';

/** Skylines from far to near, across a square of 1000 of which the screen shows the middle. */
const SKYLINES = [
  '0,560 45,528 80,545 140,486 165,507 190,498 250,556 300,530 335,548 385,512 410,524 452,470 470,462 505,402 522,416 540,462 585,520 615,503 660,540 715,492 745,508 790,455 830,503 860,492 925,548 965,526 1000,545',
  '0,585 70,612 130,574 175,590 235,560 300,604 350,572 385,585 455,622 520,598 575,566 605,580 650,556 720,604 790,578 870,616 940,572 1000,592',
  '0,668 90,636 170,660 260,628 330,646 420,690 500,706 590,672 680,640 760,664 850,634 930,660 1000,648',
  '0,720 120,742 230,716 340,738 470,784 560,800 680,768 790,730 900,748 1000,724',
];

const SNOWFIELDS = [
  '452,470 470,462 505,402 522,416 540,462 560,488 532,474 520,500 504,456 486,492 474,478 438,500',
  '140,486 165,507 190,498 212,519 184,514 168,530 142,508 118,522 112,514',
  '790,455 830,503 806,496 796,516 784,486 764,508 745,508',
  '715,492 745,508 724,510 712,526 706,511 690,514',
];

/** An imagined mountain range under the sky of the theme. */
export function DrawnRange(): ReactElement {
  const sky = useTheme().dark ? skies.dusk : skies.day;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1000 1000"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky.zenith} />
          <Stop offset="0.37" stopColor={sky.deep} />
          <Stop offset="0.46" stopColor={sky.high} />
          <Stop offset="0.57" stopColor={sky.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="1000" height="1000" fill="url(#sky)" />
      {SKYLINES.map((skyline, index) => (
        <Path
          key={index}
          d={`M${skyline} V1000 H0 Z`}
          fill={sky.ridges[index]}
        />
      ))}
      <Path
        d={SNOWFIELDS.map(outline => `M${outline} Z`).join(' ')}
        fill={sky.snow}
      />
    </Svg>
  );
}
