import { z } from 'zod';
import { edited, type Undeletable } from './fields';

export const LOGO_ID = 'logo';

/** In characters of the data URI. Any PNG of 128 × 128 pixels fits. */
export const MAX_LOGO_LENGTH = 100_000;

/** A record of its own, so that a launch and a save never read the image. Removing the logo clears `dataUri`. */
export const logoSchema = z.strictObject({
  id: z.literal(LOGO_ID),
  ...edited,
  dataUri: z
    .string()
    .max(MAX_LOGO_LENGTH)
    .regex(/^data:image\/png;base64,[A-Za-z0-9+/=]+$/)
    .optional(),
});

export type Logo = z.output<typeof logoSchema> &
  Undeletable & { createdAt?: undefined };
