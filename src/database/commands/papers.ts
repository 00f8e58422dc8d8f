import { findTemplateProblem } from '../../domain/messages/templates';
import { planAllows, type Tier } from '../../domain/plans/limits';
import { getTemplateId, LOGO_ID, type TemplateKey } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import type { Transaction } from '../transaction';

/** An undefined `text` restores the standard wording. */
export async function saveTemplate(
  tx: Transaction,
  key: TemplateKey,
  text: string | undefined,
): Promise<void> {
  const problem = text !== undefined && findTemplateProblem(text);
  if (problem) refuse('text', problem);
  await editRecord(tx, 'templates', { id: getTemplateId(key), text });
}

export async function saveLogo(
  tx: Transaction,
  dataUri: string,
  tier: Tier,
): Promise<void> {
  if (!planAllows(tier, { feature: 'logo' }))
    refuse('record', 'logoNeedsPremium');
  await editRecord(tx, 'logos', { id: LOGO_ID, dataUri });
}

export async function removeLogo(tx: Transaction): Promise<void> {
  await editRecord(tx, 'logos', { id: LOGO_ID, dataUri: undefined });
}
