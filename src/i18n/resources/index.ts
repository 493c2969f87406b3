export { rewards } from './rewards';
export { tax } from './tax';
