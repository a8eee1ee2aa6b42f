// In Chromium, NetInfo listens to the connection's type and misses the browser going offline.
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
