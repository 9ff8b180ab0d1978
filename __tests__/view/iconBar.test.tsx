import { render, screen } from '@testing-library/react-native';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { IconBar } from '../../src/components/panorama/IconBar';
import { MIN_TOUCH_PT, space } from '../../src/styles/tokens';

const SEVEN = [...'abcdefg'].map(name => ({
  icon: Search,
  label: name,
  testID: name,
  onPress() {},
}));

function barOf(rail: boolean, roomPt: number) {
  render(<IconBar actions={SEVEN} rail={rail} roomPt={roomPt} />);
  const style = StyleSheet.flatten(screen.getByTestId('icon-bar').props.style);
  return {
    lengthPt: rail ? style.height : style.width,
    edgePt:
      space.gutter + (rail ? style.marginVertical : style.marginHorizontal),
  };
}

describe.each([false, true])('seven buttons (as a rail: %s)', rail => {
  it('keep their full size on a 320 pt phone', () => {
    expect(barOf(rail, 320)).toEqual({ lengthPt: 7 * MIN_TOUCH_PT, edgePt: 6 });
  });

  it('fill the room between the gutters on a larger one', () => {
    expect(barOf(rail, 390)).toEqual({ lengthPt: 366, edgePt: space.gutter });
  });

  it('stay inside a safe area that is too short for them', () => {
    expect(barOf(rail, 296)).toEqual({ lengthPt: 296, edgePt: 0 });
  });
});
