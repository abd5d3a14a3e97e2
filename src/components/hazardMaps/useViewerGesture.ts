import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import type { ViewerCommand } from './viewerMessages';

const DOUBLE_TAP_MAX_DISTANCE = 24;

/** Translates dragging, pinching and double-tapping into the viewer page's commands. */
export function useViewerGesture(
  postCommand: (command: ViewerCommand) => void,
) {
  const isMotionReduced = useIsReducedMotion();

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      postCommand({ type: 'pan', offset: { x: changeX, y: changeY } }),
    onDeactivate: ({ velocityX, velocityY }) => {
      if (!isMotionReduced) {
        postCommand({
          type: 'fling',
          velocity: { x: velocityX, y: velocityY },
        });
      }
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      postCommand({
        type: 'zoom',
        factor: scaleChange,
        focus: { x: focalX, y: focalY },
      }),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) =>
      postCommand({ type: 'toggleZoom', focus: { x, y } }),
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
