export { DataScreen } from './DataScreen';
export { RestoreScreen } from './RestoreScreen';
