import type { TextStyle } from 'react-native';

/** On a phone a multi-line input grows with its text by itself. */
export const growingInput: TextStyle = {};
