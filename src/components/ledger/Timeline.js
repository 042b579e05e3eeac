import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampTo } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { TARGET } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Band, CANVAS_TOP, HOLD_MS } from './Band';
import { BoundaryHandle } from './BoundaryHandle';
import { DayScroll } from './DayScroll';
import { GUTTER_WIDTH, GapButton } from './MarginButton';
import { StripRow } from './StripRow';
import { HourRules, MarkerLine } from './TimelineRules';
import { DEFAULT_ZOOM, ZOOM_LEVELS, marginIndexes, timelineScale } from './timelineScale';
import { useBoundaryDrag } from './useBoundaryDrag';

// Room for the end of the day to scroll clear of a notice.
const FOOT = 64;
const PINCH_PER_LEVEL = 1.5;
const CLOSEST_ZOOM = ZOOM_LEVELS.length - 1;

const ZoomButtons = memo(function ZoomButtons({ zoom, onZoom }) {
  const { t } = useFormat();
  const button = (icon, key, level) => (
    <IconButton
      repeats
      icon={icon}
      color="muted"
      label={t(key)}
      disabled={!ZOOM_LEVELS[level]}
      onPress={() => onZoom(level)}
    />
  );
  return (
    <>
      {button('remove', 'ledger.zoomOut', zoom - 1)}
      {button('add', 'ledger.zoomIn', zoom + 1)}
    </>
  );
});

/** The day to scale. `onSplit(block, sec)` follows a long press; without it, bands are being selected. */
export function Timeline({ day, segments, categories, bandProps, nowSec, target, setTarget, onSplit }) {
  const scroller = useRef(null);
  const pinchedFrom = useRef(DEFAULT_ZOOM);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const [held, setHeld] = useState(null);
  // The press and the lift can arrive together, before the state has been drawn.
  const holding = useRef(null);
  const scale = timelineScale(day, ZOOM_LEVELS[zoom]);
  const pieces = scale.piecesOf(segments);
  const { dragged, actions } = useBoundaryDrag(pieces, scale, nowSec);

  function zoomTo(level, middleSec = scale.secOf(scroller.current.middle() - CANVAS_TOP)) {
    const next = clampTo(level, 0, CLOSEST_ZOOM);
    if (next === zoom) return;
    setZoom(next);
    setTarget({ sec: Math.min(middleSec, segments.at(-1)?.endSec ?? middleSec), share: 0.5 });
  }

  const touches = useStable({
    hold({ y }) {
      const sec = scale.secOf(y);
      const segment = segments.find(({ block, startSec, endSec }) => block && startSec <= sec && sec < endSec);
      const atSec = segment && scale.pointedBetween(y, segment.startSec, segment.endSec);
      holding.current = onSplit && atSec ? { block: segment.block, atSec } : null;
      setHeld(holding.current);
    },
    // The sheet waits for the finger to lift, or the lift would press whatever appeared under it.
    release() {
      const { block, atSec } = holding.current ?? {};
      if (block) setTimeout(() => onSplit(block, atSec));
      holding.current = null;
      setHeld(null);
    },
    zoomTo,
    openCrowd: ({ startSec, endSec }) => zoomTo(CLOSEST_ZOOM, (startSec + endSec) / 2),
    beginPinch: () => (pinchedFrom.current = zoom),
    pinch: (event) => zoomTo(pinchedFrom.current + Math.trunc(Math.log(event.scale) / Math.log(PINCH_PER_LEVEL))),
  });
  const [gestures] = useState(() =>
    Gesture.Race(
      Gesture.LongPress()
        .withTestId('hold')
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .onStart(touches.hold)
        .onFinalize(touches.release),
      Gesture.Pinch().withTestId('pinch').runOnJS(true).onStart(touches.beginPinch).onUpdate(touches.pinch),
    ),
  );

  const startOf = (index) => (dragged?.index === index ? dragged.sec : pieces[index].startSec);
  const topOf = (index) => scale.yOf(startOf(index));
  const bottomOf = (index) => scale.yOf(dragged?.index === index + 1 ? dragged.sec : pieces[index].endSec);
  const { gaps, boundaries } = marginIndexes(onSplit ? pieces : [], scale.yOf);

  const band = (piece, index) => (
    <Band
      key={index}
      {...bandProps(piece)}
      {...(piece.crowd && { onPress: touches.openCrowd })}
      top={topOf(index)}
      height={bottomOf(index) - topOf(index)}
    />
  );
  const gapButton = (index) => <GapButton key={index} {...bandProps(pieces[index])} top={topOf(index)} />;
  const handle = (index, position) => (
    <BoundaryHandle
      key={position}
      index={index}
      top={topOf(index)}
      sec={startOf(index)}
      storedSec={pieces[index].startSec}
      category={categories[pieces[index].block.categoryId].title}
      isHeld={dragged?.index === index}
      actions={actions}
    />
  );

  function canvas(isDrawn) {
    // What stands in the margin reaches half a target above and below its line.
    const shows = (top, bottom = top) => isDrawn(CANVAS_TOP + top - TARGET / 2, CANVAS_TOP + bottom + TARGET / 2);
    return (
      <View style={[styles.canvas, { height: scale.height }]}>
        <HourRules marks={scale.marks().filter(({ y }) => shows(y))} takenYs={[...gaps, ...boundaries].map(topOf)} />
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View collapsable={false} style={styles.bands}>
            {pieces.map((piece, index) => shows(topOf(index), bottomOf(index)) && band(piece, index))}
          </View>
        </GestureDetector>
        {nowSec >= day.startSec && nowSec < day.endSec && <MarkerLine y={scale.yOf(nowSec)} color="coral" />}
        {gaps.filter((index) => shows(topOf(index))).map(gapButton)}
        {dragged && <MarkerLine y={scale.yOf(dragged.sec)} color="plum" />}
        {boundaries.map(
          (index, position) => (dragged?.index === index || shows(topOf(index))) && handle(index, position),
        )}
        {held && <MarkerLine y={scale.yOf(held.atSec)} sec={held.atSec} color="plum" />}
      </View>
    );
  }

  return (
    <>
      <StripRow day={day} segments={segments} categories={categories} setTarget={setTarget}>
        <ZoomButtons zoom={zoom} onZoom={touches.zoomTo} />
      </StripRow>
      <DayScroll
        ref={scroller}
        date={day.date}
        bandCount={pieces.length}
        contentHeight={CANVAS_TOP + scale.height + FOOT}
        target={target}
        offsetOf={(sec) => CANVAS_TOP + scale.yOf(sec)}
        scrollEnabled={!dragged}
      >
        {canvas}
      </DayScroll>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { marginTop: CANVAS_TOP },
  bands: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 10 },
});
