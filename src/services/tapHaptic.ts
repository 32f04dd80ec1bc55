import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const tapHaptic = () => impactAsync(ImpactFeedbackStyle.Light);
