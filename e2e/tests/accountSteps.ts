import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, MAIL_DIRECTORY, pressButton } from '../support';

const MAIL_SEPARATOR = '-'.repeat(79);

const consumedMails = new Set<string>();

/** Mail limits apply per recipient, so each test has its own address. */
export function createEmailAddress() {
    return `parent.${randomUUID().slice(0, 8)}@example.com`;
}

/** Django's file backend can append several mails to one file. */
function listMails() {
    const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
    return fileNames.flatMap((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8').split(MAIL_SEPARATOR));
}

/** Waits for an unread mail to `email` and returns its code. */
export async function readEmailCode(email: string) {
    const findMail = () => listMails().find((mail) => mail.includes(`To: ${email}`) && !consumedMails.has(mail));
    await expect.poll(findMail).toBeDefined();
    const mail = findMail()!;
    consumedMails.add(mail);
    return /^\d{6}$/m.exec(mail)![0];
}

/** Screens below the top of the stack stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
    return page.getByText(text).filter({ visible: true });
}

/** Completes the profile step, which must be open. */
export async function createGoaltender(page: Page, displayName: string) {
    await page.getByRole('radio', { name: /^Goaltender/ }).click();
    await page.getByLabel('Goaltender’s first name or nickname').fill(displayName);
    await pressButton(page, 'Create profile');
    await expect(page.getByRole('heading', { name: `Hi, ${displayName}` })).toBeVisible();
}

export async function submitEmail(page: Page, email: string) {
    await page.getByRole('textbox').fill(email);
    await pressButton(page, 'Send code');
}

/** Starts and ends on Home. */
export async function addRecoveryEmail(page: Page, email: string) {
    await pressButton(page, 'Settings');
    await pressButton(page, /^Recovery email/);
    await submitEmail(page, email);
    await page.getByLabel('6-digit code').fill(await readEmailCode(email));
    await pressButton(page, 'Save email');
    await page.waitForURL('/settings');
    await pressButton(page, 'Back');
}

export async function openRecovery(page: Page) {
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await pressButton(page, 'I already have an account');
}

export async function submitRecoveryCode(page: Page, email: string) {
    await page.getByLabel('6-digit code').fill(await readEmailCode(email));
    await pressButton(page, 'Restore profile');
}

/** Restores the only goaltender that uses `email` on a signed-out page, and ends on Home. */
export async function restoreProfile(page: Page, email: string) {
    await openRecovery(page);
    await submitEmail(page, email);
    await submitRecoveryCode(page, email);
    await pressButton(page, 'Continue');
    await page.waitForURL('/home');
}
