import { TouchInterpreter } from '../../src/host/touchInterpreter';

function record(play: (touches: TouchInterpreter) => void) {
  const steps: string[] = [];
  const describe = input =>
    'phase' in input &&
    steps.push(`${input.type} ${input.phase} ${input.at.x}`);
  play(new TouchInterpreter(describe));
  return steps;
}

const pan = (x: number, translationX: number, numberOfPointers = 1) => ({
  x,
  y: 0,
  translationX,
  translationY: 0,
  numberOfPointers,
});
const pinch = (focalX: number, numberOfPointers = 2) => ({
  focalX,
  focalY: 0,
  scale: 1,
  numberOfPointers,
});

it('follows the finger from its touch, though the recogniser counts from later', () => {
  const steps = record(touches => {
    touches.touched({ x: 100, y: 0 });
    touches.panRecognised(pan(109, 0));
    touches.panned(pan(150, 41));
    touches.released({ x: 300, y: 0 });
    touches.released();
  });
  expect(steps).toEqual([
    'drag start 100',
    'drag move 109',
    'drag move 150',
    'drag end 150',
  ]);
});

it('does not jump when a second finger lands before the drag is recognised', () => {
  const steps = record(touches => {
    touches.touched({ x: 100, y: 0 });
    touches.panRecognised(pan(200, 0, 2));
    touches.panned(pan(205, 5, 2));
  });
  expect(steps).toEqual(['drag start 100', 'drag move 100', 'drag move 105']);
});

it('ends a pinch when a finger lifts, and starts afresh when it returns elsewhere', () => {
  const steps = record(touches => {
    touches.pinched(pinch(200));
    touches.pinched(pinch(202));
    touches.panned(pan(120, 10));
    touches.pinched(pinch(120, 1));
    touches.pinched(pinch(300));
    touches.pinchEnded();
  });
  expect(steps).toEqual([
    'pinch start 200',
    'pinch move 202',
    'pinch end 202',
    'drag move 10',
    'pinch start 300',
    'pinch end 300',
  ]);
});

it('drops a long press when the moves of a drag were only late', () => {
  const frame: (() => void)[] = [];
  Object.assign(globalThis, { requestAnimationFrame: run => frame.push(run) });
  const sent: string[] = [];
  const touches = new TouchInterpreter(({ type }) => sent.push(type));
  touches.pressBegan();
  touches.pressHeld({ x: 100, y: 0 });
  touches.panRecognised(pan(130, 0));
  frame.pop()!();
  expect(sent).toEqual(['drag']);

  touches.pressBegan();
  touches.pressHeld({ x: 100, y: 0 });
  frame.pop()!();
  expect(sent).toEqual(['drag', 'longPress']);
});
