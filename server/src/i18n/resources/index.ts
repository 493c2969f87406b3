export { advisories } from './advisories.ts';
export { checklists } from './checklists.ts';
export { input } from './input.ts';
export { pages } from './pages.ts';
export { paymentPages } from './paymentPages.ts';
export { quotations } from './quotations.ts';
export { rewards } from './rewards.ts';
export { tax } from './tax.ts';
