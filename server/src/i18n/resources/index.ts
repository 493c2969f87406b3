export { input } from './input.ts';
export { rewards } from './rewards.ts';
export { tax } from './tax.ts';
