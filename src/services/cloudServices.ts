import type { MediaStore } from './media';

/** What lies beyond the phone. A build may be handed none of these, and then works locally. */
export interface CloudServices {
  media?: MediaStore;
}
