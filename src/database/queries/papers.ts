import {
  getTemplateId,
  LOGO_ID,
  TEMPLATE_KEYS,
  type TemplateKey,
} from '../../domain/records';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** Returns the logo as a data URI, or undefined if the shop has none. */
export async function getLogoUri(tx: Transaction): Promise<string | undefined> {
  return (await getRecord(tx, 'logos', LOGO_ID))?.dataUri;
}

/** Returns the owner's wording, or undefined if the standard one applies. */
export async function getOwnTemplate(
  tx: Transaction,
  key: TemplateKey,
): Promise<string | undefined> {
  return (await getRecord(tx, 'templates', getTemplateId(key)))?.text;
}

/** Returns all the owner's wordings by template id. */
export async function getOwnTemplates(
  tx: Transaction,
): Promise<Partial<Record<string, string>>> {
  const entries = TEMPLATE_KEYS.map(async key => [
    getTemplateId(key),
    await getOwnTemplate(tx, key),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
