import { extensions } from '../adapters/extensions/extensions';
import { startCore } from './start-core';

// Siri launches the app in the background, and signals until it has its reply or gives up. It then
// says that the reminder waits for the app, which shows any failure when it is opened.
extensions?.onSignal(() => {
  startCore()
    .then((core) => {
      core.start();
      return core.intake.answer();
    })
    .catch(console.warn);
});
