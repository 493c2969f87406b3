export { common } from './common';
export { rewards } from './rewards';
export { tax } from './tax';
