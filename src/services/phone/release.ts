import { version } from '../../../package.json';
import { links } from '../../../release.config.json';
import type { Release } from '../release';

export const release: Release = { version, links };
