// Only on iOS can a view of the app be put above the system's sheets.
export { Fragment as Topmost } from 'react';
