// A phone detaches the tabs that are not shown by itself.
export { Fragment as TabScene } from 'react';
