import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useIsLocked, useIsLockOn, useLockKeeping } from '../../hooks/lock';
import { useLock } from '../../store/lock';
import { useOverlays } from '../../store/overlays';
import { useProblem } from '../../store/problem';
import { useColors } from '../../theme';
import { useBackKey } from '../common/backKey';
import { FILL } from '../common/Layout';
import { LockScreen } from './LockScreen';
import { Topmost } from './Topmost';

/** Android's back button leaves the app, and never reaches what is covered. */
function BackLeavesApp() {
  useBackKey(() => BackHandler.exitApp());
  return null;
}

/** Hides its children while the app is locked or out of front. They stay mounted, so no draft is lost. */
export function LockCover({ canDraw, children }) {
  useLockKeeping();
  const { page } = useColors();
  const isLocked = useIsLocked();
  const isAway = useLock((lock) => lock.isAway);
  const isCovered = useIsLockOn() && (isLocked || isAway);
  // The button goes to whatever took it last, so it is taken again when something opens under the cover.
  const topOverlay = useOverlays(({ stack }) => isLocked && stack.at(-1)?.key);
  const hasProblem = useProblem(({ error }) => isLocked && Boolean(error));

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered || undefined}
        // A link can open a form under the cover, whose first field would take the keyboard.
        onFocus={() => isLocked && Keyboard.dismiss()}
        style={[FILL, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <Topmost>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
            {isLocked && canDraw && <LockScreen />}
            {isLocked && <BackLeavesApp key={`${topOverlay} ${hasProblem}`} />}
          </View>
        </Topmost>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
