import which from 'which'

const USUAL_PLACES = [
  'google-chrome',
  'google-chrome-stable',
  'chromium',
  'chromium-browser',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
]

/** The machine's Chrome or Chromium, for Playwright's `executablePath`. Without one, Playwright uses its own. */
export const findChromium = (): string | undefined =>
  process.env.CHROME_PATH || USUAL_PLACES.map((place) => which.sync(place, { nothrow: true })).find((found) => found !== null)
