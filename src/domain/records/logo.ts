import { z } from 'zod';
import { LOGO_ID, MAX_LOGO_LENGTH } from './constants';
import { edited, type Undeletable } from './fields';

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
