// SLOT
export const SceneSound = (_props: { playing: boolean }) => null;
