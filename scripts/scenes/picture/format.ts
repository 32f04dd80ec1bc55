export const WIDTH = 864;
export const HEIGHT = 1536;
export const FRAME_RATE = 30;
