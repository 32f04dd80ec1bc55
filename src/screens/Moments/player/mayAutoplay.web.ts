/** A browser refuses sound until the page has been touched, as when a link opens a scene. */
export const mayAutoplay = (): boolean => navigator.userActivation?.hasBeenActive ?? false;
