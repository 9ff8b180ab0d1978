import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../../styles/tokens';

interface CardStackProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Cards that come and go. Where they do not fit they scroll, and so never cover a control. */
export function CardStack({ style, children }: CardStackProps): ReactElement {
  const [filled, setFilled] = useState(false);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      bounces={false}
      ref={scroller}
      persistentScrollbar
      onContentSizeChange={() => scroller.current?.flashScrollIndicators()}
      style={[styles.stack, filled && styles.reach, style]}
      contentContainerStyle={[styles.sides, filled && styles.ends]}
    >
      <View
        style={styles.cards}
        onLayout={event => setFilled(event.nativeEvent.layout.height > 0)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** A scroll view clips, so it leaves this much round the cards for their shadows. */
const SHADOW_PT = space.gutter / 2;

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 1, marginHorizontal: -SHADOW_PT },
  reach: { marginTop: -SHADOW_PT, marginBottom: SHADOW_PT },
  sides: { paddingHorizontal: SHADOW_PT },
  ends: { paddingVertical: SHADOW_PT },
  cards: { gap: space.gutter },
});
