import { expect } from './app';

export const FRESH = { profile: [] };

/** Gives a birth date, and continues until onboarding shows that step, counted from 1. */
export async function onboardToStep({ app, page }, last, birthDate = '1990-06-15') {
  await page.getByRole('textbox', { name: 'Birth date' }).fill(birthDate);
  for (let step = 2; step <= last; step++) {
    await app.button('Continue').click();
    await expect(page.getByRole('img', { name: `Step ${step} of 4` })).toBeVisible();
  }
}
