import { z } from 'zod';

import { languages } from '../../src/i18n/languages';

/** What `npm run screenshots` passes to `captureScreens.ts`, as JSON in `SCREENSHOT_OPTIONS`. */
export const screenshotOptionsSchema = z.object({
  languages: z.array(z.enum(languages)),
  themes: z.array(z.enum(['light', 'dark'])),
  sizes: z.array(z.enum(['regular', 'small'])),
  /** Extends the viewport to the height of the scrolling content. */
  isFullHeight: z.boolean(),
});
