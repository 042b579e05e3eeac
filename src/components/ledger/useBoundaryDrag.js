import { useRef, useState } from 'react';
import { endSoFar } from '../../domain/spans';
import { moveBoundary } from '../../hooks/ledger';
import { useStable } from '../../hooks/useStable';
import { showProblem } from '../../store/problem';
import { openBoundary } from './BoundarySheet';

/** The boundary being dragged ({ index, sec }), and the handles' actions. `index` is the later segment's. */
export function useBoundaryDrag(segments, scale, nowSec) {
  const [dragged, setDragged] = useState(null);
  // The handle moves with the finger, so distances are measured on the screen and not on the handle.
  const grip = useRef({ screenY: 0, hasMoved: false });
  const pairAt = (index) => [segments[index - 1].block, segments[index].block];

  function pointedSec(index, screenY) {
    const { startSec, endSec, block } = segments[index];
    const y = scale.yOf(startSec) + screenY - grip.current.screenY;
    const beforeSec = Math.min(endSec, endSoFar(block, nowSec));
    return scale.pointedBetween(y, segments[index - 1].startSec, beforeSec) ?? startSec;
  }

  const actions = useStable({
    grab(screenY) {
      grip.current = { screenY, hasMoved: false };
    },
    drag(index, screenY) {
      grip.current.hasMoved = true;
      const sec = pointedSec(index, screenY);
      if (sec !== dragged?.sec) setDragged({ index, sec });
    },
    async drop(index, screenY, isComplete) {
      const atSec = pointedSec(index, screenY);
      if (isComplete && atSec !== segments[index].startSec) {
        await moveBoundary({ blockIds: pairAt(index).map((block) => block.id), atSec }).catch(showProblem);
      }
      grip.current.hasMoved = false;
      setDragged(null);
    },
    // A mouse clicks at the end of a drag.
    open: (index) => !grip.current.hasMoved && openBoundary(...pairAt(index)),
  });
  return { dragged, actions };
}
