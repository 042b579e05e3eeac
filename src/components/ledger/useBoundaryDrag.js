import { useRef, useState } from 'react';
import { endSoFar } from '../../domain/spans';
import { useStable } from '../../hooks/useStable';
import { showProblem } from '../../store/problem';
import { openBoundary } from './BoundarySheet';
import { moveBetween } from './reshape';

// A finger that only holds still trembles by less than this.
const DRAG_SLOP = 4;

/** The boundary being held ({ index, sec }), and the handles' actions. `index` is the later segment's. */
export function useBoundaryDrag(segments, scale, nowSec) {
  const [dragged, setDragged] = useState(null);
  // The handle moves with the finger, so distances are measured on the screen and not on the handle.
  const grip = useRef(null);
  const pairAt = (index) => [segments[index - 1].block, segments[index].block];

  function pointedSec(index, screenY) {
    const { startSec, endSec, block } = segments[index];
    if (Math.abs(screenY - grip.current.screenY) < DRAG_SLOP) return startSec;
    const y = scale.yOf(startSec) + screenY - grip.current.screenY;
    const beforeSec = Math.min(endSec, endSoFar(block, nowSec));
    return scale.pointedBetween(y, segments[index - 1].startSec, beforeSec) ?? startSec;
  }

  const actions = useStable({
    grab(index, screenY) {
      grip.current = { screenY };
      setDragged({ index, sec: segments[index].startSec });
    },
    drag(index, screenY) {
      const sec = pointedSec(index, screenY);
      if (sec !== dragged?.sec) setDragged({ index, sec });
    },
    async drop(index, screenY, isComplete) {
      if (!grip.current) return;
      const atSec = pointedSec(index, screenY);
      if (isComplete && atSec !== segments[index].startSec) {
        await moveBetween(...pairAt(index), atSec).catch(showProblem);
      }
      grip.current = null;
      setDragged(null);
    },
    // A mouse clicks at the end of a drag.
    open: (index) => !grip.current && openBoundary(...pairAt(index)),
  });
  return { dragged, actions };
}
