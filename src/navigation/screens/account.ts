import type { AccountParams } from '../params/account';
import type { ScreenDefinitions } from '../routes';

export const accountScreens: Partial<ScreenDefinitions<AccountParams>> = {};
