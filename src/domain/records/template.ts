import { z } from 'zod';
import {
  MAX_TEMPLATE_LENGTH,
  MESSAGE_LANGUAGES,
  type MessageLanguage,
} from './constants';
import { because, blankable, edited, type Undeletable } from './fields';

/** The monthly bill, and a reminder in each tone. */
export const TEMPLATE_KINDS = ['bill', 'gentle', 'firm'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export interface TemplateKey {
  kind: TemplateKind;
  language: MessageLanguage;
}

/** The id is the same on every phone, so a book has one template for a kind and a language. */
export function getTemplateId({ kind, language }: TemplateKey): string {
  return `${kind}-${language}`;
}

export const TEMPLATE_KEYS: readonly TemplateKey[] = TEMPLATE_KINDS.flatMap(
  kind => MESSAGE_LANGUAGES.map(language => ({ kind, language })),
);

/** The owner's wording of a message. With no `text`, the standard wording applies. */
export const templateSchema = z.strictObject({
  id: z.enum(TEMPLATE_KEYS.map(getTemplateId)),
  ...edited,
  text: blankable(
    text => text.trim(),
    z.string().max(MAX_TEMPLATE_LENGTH, because('templateTooLong')),
  ),
});

export type Template = z.output<typeof templateSchema> &
  Undeletable & { createdAt?: undefined };
