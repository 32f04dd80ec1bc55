export const mayAutoplay = (): boolean => true;
