import type { Page } from '@playwright/test';
import { findLabel } from './actions';
import type { ApiClient } from './serverClient';

export function registerOperator(staff: ApiClient) {
  return staff.patch('/staff/operator', {
    gstin: '01ABCDE1234F1ZE',
    address: 'Chinar House, Boulevard Road\nSrinagar 190001',
  });
}

export async function fillCompany(page: Page) {
  await page.getByRole('radio', { name: 'For a company' }).click();
  await findLabel(page, 'Company name').fill('Deodar Labs Pvt Ltd');
  await findLabel(page, 'GSTIN').fill('27AAPFU0939F1ZV');
  await findLabel(page, 'Address').fill('14 Baner Road, Pune 411045');
}
