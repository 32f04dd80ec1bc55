export { BreatheScreen } from './BreatheScreen';
export { PatternFormScreen } from './PatternFormScreen';
export { SessionScreen } from './SessionScreen';
