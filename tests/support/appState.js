import { act } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { wait } from './phoneApp';
import { phone } from './phoneDevice';

export const isIos = Platform.OS === 'ios';

/** Takes the app through these states of AppState. */
export async function moveTo(...states) {
  const { calls, results } = AppState.addEventListener.mock;
  for (const state of states) {
    AppState.currentState = state;
    const listening = calls.filter(([event], at) => event === 'change' && !results[at].value.remove.mock.calls.length);
    act(() => listening.forEach(([, listener]) => listener(state)));
    await wait(10);
  }
}

export const leaveAndReturn = () =>
  isIos ? moveTo('inactive', 'background', 'active') : moveTo('background', 'active');
export const prompts = () => phone.screenLock.prompts;

/** Face ID's prompt makes the app inactive, and older Android's passcode screen sends it to the background. */
export async function answerPrompt(error) {
  await moveTo(isIos ? 'inactive' : 'background');
  prompts().at(-1).answer(error);
  await wait(10);
  await moveTo('active');
  await wait();
}
