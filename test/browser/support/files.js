import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createSampleJpeg, createSamplePdf } from '../../../dev/sampleFiles.js';
import { getButton } from './locators.js';

export function buildFile(name, buffer, mimeType = 'application/pdf') {
  return { name, buffer, mimeType };
}

export async function createPdfFile(text) {
  return buildFile(`${text}.pdf`, await createSamplePdf({ text }));
}

export async function createPhotoFile(text) {
  return buildFile(`${text}.jpg`, await createSampleJpeg({ text }), 'image/jpeg');
}

export async function chooseFile(page, button, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function chooseFiles(page, files, buttonName = 'Choose file') {
  return chooseFile(page, getButton(page, buttonName), files);
}

/** Picks `file` in a FileField, which then replaces its source buttons with the file. */
export async function fillFileField(page, button, file) {
  await chooseFile(page, button, file);
  await expect(button).toBeHidden();
}

/** Adds a photo to the form field named `label`, and waits until it is processed. */
export async function addPhoto(page, label, buttonName = 'Take photo') {
  const field = page.getByRole('group', { name: label });
  await chooseFile(page, getButton(field, buttonName), await createPhotoFile(label));
  await expect(field.getByText(/^Ready/)).toBeVisible();
}

export async function downloadBytes(page, button) {
  const download = page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

export async function downloadText(page, buttonName) {
  return (await downloadBytes(page, page.getByRole('button', { name: buttonName }))).toString();
}
