import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { space } from '../../styles/tokens';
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

/** Every control has a box of its own in one flex layout, so that none can cover another. */
export function ControlLayout({
  status,
  notices,
  headline,
  corner,
  buttons,
  barActions,
}: ControlLayoutProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const landscape = useLandscape();
  const safeHeight = height - top - bottom;
  const roomy = !landscape && safeHeight / fontScale >= ROOMY_HEIGHT_PT;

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
        <View style={[styles.through, styles.row, !roomy && styles.fill]}>
          <View style={[styles.through, styles.fill, styles.low]}>
            {!roomy && sky}
            <View
              style={[styles.through, styles.corner, !roomy && styles.yielding]}
            >
              {corner}
            </View>
          </View>
          <View style={[styles.through, styles.side]}>
            {landscape && statusStack}
            <View style={[styles.through, styles.spring]} />
            {buttons}
          </View>
        </View>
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
  low: { justifyContent: 'flex-end' },
  corner: { maxWidth: WIDEST_NOTICE_PT, gap: space.s },
  // What the user has just opened comes before the notices, but leaves them a sign.
  yielding: { maxHeight: '80%' },
  spring: { flexGrow: 1 },
  side: { maxWidth: '45%', alignItems: 'flex-end' },
  status: { maxWidth: '100%', alignItems: 'flex-end', gap: space.s },
  notices: { maxWidth: WIDEST_NOTICE_PT },
});
