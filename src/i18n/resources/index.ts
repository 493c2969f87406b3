export { common } from './common';
export { party } from './party';
export { rewards } from './rewards';
export { tax } from './tax';
