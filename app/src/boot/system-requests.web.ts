// The browser keeps a copy of the app, to start it with no server. `npm run build` makes the worker.
if (!__DEV__) {
  addEventListener('load', () => {
    navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
  });
}

export {};
