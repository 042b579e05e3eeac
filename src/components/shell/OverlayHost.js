import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { closeOverlays, useOverlays } from '../../store/overlays';
import { showProblem, useProblem } from '../../store/problem';
import { Dialog } from '../common/Dialog';
import { FILL } from '../common/Layout';
import { CrashGuard } from './CrashGuard';

// A view that phones flatten away comes back when it is hidden, which takes all that it holds off the screen and on again.
const covered = (isCovered) => ({ collapsable: false, ...(isCovered && { 'aria-hidden': true, inert: true }) });

function ProblemDialog({ error }) {
  const format = useFormat();
  return (
    <Dialog
      icon="alert-circle-outline"
      color="coral"
      title={format.t('common.problem')}
      message={format.error(error)}
      close={() => showProblem(null)}
    />
  );
}

function CloseOnNavigation() {
  const pathname = usePathname();
  useEffect(() => closeOverlays, [pathname]);
  return null;
}

/** Draws sheets and dialogs over its children. They are plain views, since iOS presents one native modal at a time. */
export function OverlayHost({ children }) {
  const stack = useOverlays((overlays) => overlays.stack);
  const error = useProblem((problem) => problem.error);
  // The keyboard belongs to a field that is about to be covered.
  useEffect(() => useOverlays.subscribe(() => Keyboard.dismiss()), []);
  return (
    <>
      <View style={FILL} {...covered(stack.length || error)}>
        {children}
      </View>
      {stack.map(({ key, Component, props, close }, index) => (
        <View key={key} style={StyleSheet.absoluteFill} {...covered(index < stack.length - 1 || error)}>
          <CrashGuard>
            <Component {...props} close={close} />
          </CrashGuard>
        </View>
      ))}
      {error && (
        <View style={StyleSheet.absoluteFill}>
          <ProblemDialog error={error} />
        </View>
      )}
      <CloseOnNavigation />
    </>
  );
}
