import { closeOnSignal } from '../../src/startup.ts';

// An entry point whose work never ends, as when a provider does not answer.
setInterval(() => {}, 1_000);
closeOnSignal({ close: () => new Promise(() => {}) }, undefined, 100);
console.log('Server started');
