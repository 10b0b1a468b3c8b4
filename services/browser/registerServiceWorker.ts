/** The worker caches the whole app, text recogniser included, for use without a network. */
export function registerServiceWorker(): void {
  // Only a production build has the worker's file, and some private windows refuse workers.
  navigator.serviceWorker?.register("service-worker.js").catch(console.warn)
}
