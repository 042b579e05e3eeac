import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

/** Blurs natively, in case the script is too busy to draw the lock's cover in time. */
export const hidePreview = () => enableAppSwitcherProtectionAsync(FULL_BLUR);

export { disableAppSwitcherProtectionAsync as showPreview } from 'expo-screen-capture';
