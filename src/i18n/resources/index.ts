export { rewards } from './rewards';
