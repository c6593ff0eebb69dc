import { FACE_MODEL_FILE_NAMES } from '@everyroll/models/faces/specification';
import type { Page } from 'playwright-core';

import type { TestPhone } from '../browser/phone';
import { hasSharedData } from '../shared-data';
import { buildColorModels } from './color-models';
import { createColorPortrait, readRealPortrait, type PortraitSubject } from './portraits';

const PERSON_NUMBERS = { owner: 22, stranger: 20 };

/** A real person's photo if ../shared exists, and otherwise a portrait for the colour models. */
export function getPortrait(subject: PortraitSubject, photoNumber: number): Promise<Buffer> {
  return hasSharedData
    ? readRealPortrait(PERSON_NUMBERS[subject], photoNumber)
    : createColorPortrait(subject);
}

/** Without ../shared, serves the colour models to the page in place of the real networks. */
export async function prepareFaceModels(page: Page): Promise<void> {
  if (hasSharedData) return;
  const models = buildColorModels();
  for (const name of ['detector', 'embedder'] as const) {
    await page.route(`**/${FACE_MODEL_FILE_NAMES[name]}`, (route) =>
      route.fulfill({ body: Buffer.from(models[name]) }),
    );
  }
}

export async function openFaceSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Find me/ }).click();
}

export async function takeSelfie(phone: TestPhone, content: Uint8Array): Promise<void> {
  await phone.setCameraImage(content);
  await phone.page.getByRole('button', { name: 'Take selfie' }).click();
}

/** Takes the three required selfies, on the enrolment screen. */
export async function takeOwnerSelfies(phone: TestPhone): Promise<void> {
  for (const photoNumber of [1, 2, 3]) {
    await takeSelfie(phone, await getPortrait('owner', photoNumber));
    await phone.page.getByText(`Selfie ${photoNumber + 1} of`).waitFor();
  }
}

export async function finishEnrollment(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: 'Find my photos' });
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

export async function eraseFaceData(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Erase face data/ }).click();
  const dialog = page.getByRole('dialog', { name: 'Erase your face data?' });
  await dialog.getByRole('button', { name: 'Erase', exact: true }).click();
  await dialog.waitFor({ state: 'hidden' });
}
