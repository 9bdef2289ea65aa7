import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';
import { VARIANTS } from './support/variants';

const variantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

export default defineConfig({
  ...e2eConfig,
  testIgnore: [],
  globalSetup: './support/global-setup.ts',
  timeout: 300_000,
  projects: variantNames.map((name) => ({ name, use: { phoneOptions: VARIANTS[name] } })),
});
