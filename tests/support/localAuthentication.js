// Stands in for expo-local-authentication. A prompt stays open until a test calls its `answer`.
import { Platform } from 'react-native';
import { phone } from './phoneDevice';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = async () => phone.screenLock.level;

export async function authenticateAsync({ promptMessage }) {
  const { level, prompts } = phone.screenLock;
  if (!level) return { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
  return new Promise((resolve) =>
    prompts.push({ promptMessage, answer: (error) => resolve({ success: !error, error }) }),
  );
}
