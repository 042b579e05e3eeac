// Android takes the app switcher's picture before the app can draw a cover. A secure window blanks it, and
// screenshots too.
export { preventScreenCaptureAsync as hidePreview, allowScreenCaptureAsync as showPreview } from 'expo-screen-capture';
