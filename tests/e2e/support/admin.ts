import type { Locator, Page } from '@playwright/test';

import accounts from '@/dev/accounts.json';

import { API_URL } from './environment';

export const ADMIN_URL = `${API_URL}/admin/`;
export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

/** [x, y], as fractions of the photo's width and height. */
export type Point = [number, number];

type UploadFile = Parameters<Locator['setInputFiles']>[0];

/** Parses "x,y x,y …". */
export function parsePoints(points: string) {
  return points.split(' ').map((point) => point.split(',').map(Number) as Point);
}

export async function signInOperator(page: Page, password = accounts.operator.password) {
  await page.goto(ADMIN_URL);
  await page.getByLabel('Email').fill(accounts.operator.email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function uploadPhoto(page: Page, date: string, file: UploadFile) {
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await page.goto(`${ADMIN_URL}photos/new?date=${date}`);
  await page.getByLabel('Choose a photo').setInputFiles(file);
  await page.waitForURL(/photos\/[0-9a-f-]{36}/);
}

export async function getViewportPoint(page: Page, [x, y]: Point): Promise<Point> {
  const canvas = page.getByRole('application');
  await canvas.scrollIntoViewIfNeeded();
  const box = (await canvas.boundingBox())!;
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function clickPoints(page: Page, points: Point[]) {
  for (const point of points) await page.mouse.click(...(await getViewportPoint(page, point)));
}

export async function drawObject(page: Page, polygon: Point[], spanish: string, english: string) {
  await clickPoints(page, [...polygon, polygon[0]!]);
  await page.getByLabel('Spanish', { exact: true }).last().fill(spanish);
  await page.getByLabel('English').last().fill(english);
}

export async function readPolygons(page: Page): Promise<Point[][]> {
  const inputs = await page.locator('[name=polygon]').all();
  return Promise.all(inputs.map(async (input) => JSON.parse(await input.inputValue())));
}

export async function deleteOpenPhoto(page: Page) {
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}
