import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { clamp } from '../../lib/maths';
import { floatingSurface, themed } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { PRIMARY_BUTTON_PT } from '../common/FloatingButton';
import { IconButton } from '../common/IconButton';
import type { BarAction } from './barActions';
import { KeepClear } from './KeepClear';

interface IconBarProps {
  actions: BarAction[];
  /** Down the side, not along the bottom. */
  rail: boolean;
  /** The safe area's extent along the bar, gutters included. */
  roomPt: number;
}

const THICKNESS_PT = PRIMARY_BUTTON_PT;
const WIDEST_SLOT_PT = 60;

/** On a small phone the bar reaches into the gutters; where even that is too short, it scrolls. */
export function IconBar({ actions, rail, roomPt }: IconBarProps): ReactElement {
  const styles = useStyles();
  const count = actions.length;
  const betweenGuttersPt = roomPt - 2 * space.gutter;
  const lengthPt = clamp(
    Math.min(betweenGuttersPt, THICKNESS_PT + (count - 1) * WIDEST_SLOT_PT),
    count * MIN_TOUCH_PT,
    roomPt,
  );
  const reachPt = Math.min(0, (betweenGuttersPt - lengthPt) / 2);
  const shape = rail
    ? { width: THICKNESS_PT, height: lengthPt, marginVertical: reachPt }
    : { height: THICKNESS_PT, width: lengthPt, marginHorizontal: reachPt };
  return (
    <KeepClear role="toolbar" testID="icon-bar" style={[styles.bar, shape]}>
      <ScrollView
        horizontal={!rail}
        bounces={false}
        contentContainerStyle={styles.slots}
      >
        {actions.map(action => (
          <IconButton
            key={action.testID}
            {...action}
            iconSize={24}
            style={styles.slot}
          />
        ))}
      </ScrollView>
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  bar: floatingSurface(palette),
  slots: { flexGrow: 1 },
  slot: { flexGrow: 1 },
}));
