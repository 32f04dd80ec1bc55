export function onUncaught(listener: (error: unknown) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('error', (event) => listener(event.error), { signal });
  window.addEventListener('unhandledrejection', (event) => listener(event.reason), { signal });
  return () => listening.abort();
}
