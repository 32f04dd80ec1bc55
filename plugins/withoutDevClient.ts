import { createRunOncePlugin } from 'expo/config-plugins';

// Prebuild applies expo-dev-client's plugin wherever it finds the package, and dev/ installs it for
// the whole workspace. That plugin runs once by its name, so this one takes its turn.
export default createRunOncePlugin((config) => config, 'expo-dev-client');
