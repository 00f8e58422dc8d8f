export type ReleaseLinkName =
  'support' | 'privacyPolicy' | 'terms' | 'accountDeletion';

/** Describes this build to its users. */
export interface Release {
  version: string;
  /** The publisher's `https:` or `mailto:` links. The app omits a link that is null. */
  links: Record<ReleaseLinkName, string | null>;
}
