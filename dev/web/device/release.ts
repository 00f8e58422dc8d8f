import { version } from '../../../package.json';
import type { Release } from '../../../src/services/release';

export const release: Release = {
  version,
  links: {
    support: 'mailto:support@example.com',
    privacyPolicy: 'https://example.com/privacy',
    terms: 'https://example.com/terms',
    accountDeletion: 'https://example.com/delete-account',
  },
};
