import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampTo } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { IconButton } from '../common/IconButton';
import { FILL } from '../common/Layout';
import { Band, CANVAS_TOP, HOLD_MS } from './Band';
import { BoundaryHandle } from './BoundaryHandle';
import { DayScroll } from './DayScroll';
import { GUTTER_WIDTH, MarginButton, marginPlace } from './MarginButton';
import { StripRow } from './StripRow';
import { HourRules, MarkerLine } from './TimelineRules';
import { DEFAULT_ZOOM, ZOOM_LEVELS, marginIndexes, timelineScale } from './timelineScale';
import { useBoundaryDrag } from './useBoundaryDrag';

// Room for the end of the day to scroll clear of a notice.
const FOOT = 64;
const PINCH_PER_LEVEL = 1.5;

/** The day to scale. `onSplit(block, sec)` follows a long press; without it, bands are being selected. */
export function Timeline({ day, segments, bands, nowSec, target, setTarget, onPress, onSplit }) {
  const { t, time, marginTime } = useFormat();
  const scroller = useRef(null);
  const pinchedFrom = useRef(DEFAULT_ZOOM);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const [held, setHeld] = useState(null);
  // The press and the lift can arrive together, before the state has been drawn.
  const holding = useRef(null);
  const scale = timelineScale(day, ZOOM_LEVELS[zoom]);
  const { dragged, actions } = useBoundaryDrag(segments, scale, nowSec);

  function zoomTo(level) {
    const next = clampTo(level, 0, ZOOM_LEVELS.length - 1);
    if (next === zoom) return;
    const middleSec = scale.secOf(scroller.current.middle() - CANVAS_TOP);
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

  const startOf = (index) => (dragged?.index === index ? dragged.sec : segments[index].startSec);
  const endOf = (index) => (dragged?.index === index + 1 ? dragged.sec : segments[index].endSec);
  const { gaps, boundaries } = marginIndexes(onSplit ? segments : [], scale.yOf);

  return (
    <View style={FILL}>
      <StripRow day={day} segments={segments} bands={bands} setTarget={setTarget}>
        <IconButton
          repeats
          icon="remove"
          color="muted"
          label={t('ledger.zoomOut')}
          disabled={zoom === 0}
          onPress={() => zoomTo(zoom - 1)}
        />
        <IconButton
          repeats
          icon="add"
          color="muted"
          label={t('ledger.zoomIn')}
          disabled={zoom === ZOOM_LEVELS.length - 1}
          onPress={() => zoomTo(zoom + 1)}
        />
      </StripRow>
      <DayScroll
        ref={scroller}
        target={target}
        offsetOf={(sec) => CANVAS_TOP + scale.yOf(sec)}
        scrollEnabled={!dragged}
      >
        <View style={[styles.canvas, { height: scale.height }]}>
          <HourRules
            marks={scale.marks()}
            takenYs={[...gaps, ...boundaries].map((index) => scale.yOf(startOf(index)))}
          />
          <GestureDetector gesture={gestures} touchAction="pan-y">
            <View collapsable={false} style={styles.bands}>
              {bands.map((band, index) => (
                <Band
                  key={index}
                  {...band}
                  index={index}
                  top={scale.yOf(startOf(index))}
                  height={scale.yOf(endOf(index)) - scale.yOf(startOf(index))}
                  isGrowing={segments[index].isGrowing}
                  onPress={onPress}
                />
              ))}
            </View>
          </GestureDetector>
          {nowSec >= day.startSec && nowSec < day.endSec && <MarkerLine y={scale.yOf(nowSec)} color="coral" />}
          {gaps.map((index) => (
            <View key={index} style={marginPlace(scale.yOf(startOf(index)))}>
              <MarginButton
                text={bands[index].duration}
                label={t('ledger.backfill.title', { span: bands[index].times })}
                look="gap"
                onPress={() => onPress(index)}
              />
            </View>
          ))}
          {dragged && <MarkerLine y={scale.yOf(dragged.sec)} color="plum" />}
          {boundaries.map((index, position) => (
            <BoundaryHandle
              key={position}
              index={index}
              top={scale.yOf(startOf(index))}
              time={marginTime(startOf(index))}
              label={t('ledger.boundary.with', { category: bands[index].name, time: time(segments[index].startSec) })}
              isHeld={dragged?.index === index}
              actions={actions}
            />
          ))}
          {held && <MarkerLine y={scale.yOf(held.atSec)} time={marginTime(held.atSec)} color="plum" />}
        </View>
      </DayScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { marginTop: CANVAS_TOP, marginBottom: FOOT },
  bands: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 10 },
});
