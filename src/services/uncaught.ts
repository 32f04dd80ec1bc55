/** Hears of errors that nothing else caught. They then take their usual course. */
export function onUncaught(listener: (error: unknown) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    listener(error);
    usual(error, fatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
