import { defineConfig } from '@playwright/test'
import baseConfig from '../../../playwright.config'

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../support/globalSetup.ts',
  workers: 1,
  use: { deviceScaleFactor: 1.5 },
})
