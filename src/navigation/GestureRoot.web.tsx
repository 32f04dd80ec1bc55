// The browser has no swipe to go back, and the library would double the code that loads first.
export { Fragment as GestureRoot } from 'react';
