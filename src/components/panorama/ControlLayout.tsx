import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { PRIMARY_BUTTON_PT } from '../common/FloatingButton';
import type { BarAction } from './barActions';
import { CardStack } from './CardStack';
import { IconBar } from './IconBar';

interface ControlLayoutProps {
  /** Top right. */
  status: ReactNode;
  /** Cards in the sky. */
  notices: ReactNode;
  /** Takes the sky, if there is room, and sends the notices down to the thumb. */
  headline: ReactNode;
  /** Bottom left. */
  corner: ReactNode;
  /** The controls of a tour or photo: lowest of all, to leave the middle of the view free. */
  dock: ReactNode;
  credit: ReactNode;
  /** Bottom right. */
  buttons: ReactNode;
  barActions: BarAction[];
}

/** With less height than this, notices need the room beside the buttons too. */
const ROOMY_HEIGHT_PT = 700;
const WIDEST_NOTICE_PT = 430;

export function useLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}

/** An upright screen with height to spare, also for its size of text. */
export function useRoomy(): boolean {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    width <= height && (height - top - bottom) / fontScale >= ROOMY_HEIGHT_PT
  );
}

/** Every control has a box of its own in one flex layout, so that none can cover another. */
export function ControlLayout({
  status,
  notices,
  headline,
  corner,
  dock,
  credit,
  buttons,
  barActions,
}: ControlLayoutProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const landscape = useLandscape();
  const safeHeight = height - top - bottom;
  const roomy = useRoomy();

  const spring = (
    <View style={[styles.through, styles.spring]}>{headline}</View>
  );
  const sky = (
    <>
      {headline && spring}
      <CardStack style={styles.notices}>{notices}</CardStack>
      {!headline && spring}
    </>
  );
  const statusStack = (
    <View style={[styles.through, styles.status]}>{status}</View>
  );
  const foot = (
    <View style={[styles.through, styles.foot]}>
      {dock && <CardStack style={styles.dock}>{dock}</CardStack>}
      {credit}
    </View>
  );
  const bar = (
    <IconBar
      actions={barActions}
      rail={landscape}
      roomPt={landscape ? safeHeight : width - left - right}
    />
  );

  return (
    <View
      style={[
        styles.through,
        styles.safeArea,
        { top, right, bottom, left },
        landscape && styles.row,
      ]}
    >
      {landscape ? bar : statusStack}
      <View style={[styles.through, styles.fill]}>
        {roomy && sky}
        <View style={[styles.through, styles.row, !roomy && styles.middle]}>
          <View style={[styles.through, styles.fill, styles.low]}>
            {!roomy && sky}
            <View
              style={[styles.through, styles.corner, !roomy && styles.yielding]}
            >
              {corner}
            </View>
            {landscape && foot}
          </View>
          <View style={[styles.through, styles.side]}>
            {landscape && (
              <CardStack style={styles.sideStatus}>{statusStack}</CardStack>
            )}
            <View style={[styles.through, styles.spring]} />
            {buttons}
          </View>
        </View>
        {!landscape && foot}
      </View>
      {!landscape && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  safeArea: { position: 'absolute', padding: space.gutter, gap: space.gutter },
  row: { flexDirection: 'row', gap: space.gutter },
  fill: { flex: 1 },
  // The sensor and location buttons keep their room, whatever is docked.
  middle: {
    flex: 1,
    minHeight: MIN_TOUCH_PT + space.gutter + PRIMARY_BUTTON_PT,
  },
  low: { justifyContent: 'flex-end' },
  corner: { maxWidth: WIDEST_NOTICE_PT, gap: space.s },
  // What the user has just opened comes before the notices, but leaves them a sign.
  yielding: { maxHeight: '80%' },
  foot: { flexShrink: 1, maxWidth: WIDEST_NOTICE_PT },
  dock: { marginTop: space.gutter / 2, marginBottom: -space.gutter / 2 },
  spring: { flexGrow: 1 },
  side: { maxWidth: '40%', alignItems: 'flex-end' },
  status: { maxWidth: '100%', alignItems: 'flex-end', gap: space.s },
  sideStatus: { alignSelf: 'stretch', marginBottom: 0 },
  notices: { maxWidth: WIDEST_NOTICE_PT },
});
