import { MAX_TEMPLATE_LENGTH } from '../records';
import type { ProblemCode } from '../records/refusal';

export const PLACEHOLDERS = [
  'name',
  'amount',
  'details',
  'payment',
  'shop',
  'month',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** `details` and `payment` may be empty, or have several lines. */
export type TemplateValues = Record<Placeholder, string>;

export const PLACEHOLDER_PATTERN = /\{[^{}\n]*\}/g;

/** Phone keyboards add capitals and spaces, so `{ Name }` is `{name}`. */
function parsePlaceholder(token: string): Placeholder | undefined {
  const name = token.slice(1, -1).trim().toLowerCase();
  return PLACEHOLDERS.find(placeholder => placeholder === name);
}

/** An unknown placeholder is listed as `undefined`. */
export function listPlaceholders(text: string): (Placeholder | undefined)[] {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).map(parsePlaceholder);
}

/** Values are inserted in one pass, so a name such as "{amount}" stays text. */
export function fillLine(line: string, values: TemplateValues): string {
  return line.replace(PLACEHOLDER_PATTERN, token => {
    const placeholder = parsePlaceholder(token);
    return placeholder ? values[placeholder] : token;
  });
}

/** True if `line` has only placeholders, and their values are empty. */
export function isLineOmitted(line: string, values: TemplateValues): boolean {
  return line.trim() !== '' && fillLine(line, values).trim() === '';
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return template
    .split('\n')
    .filter(line => !isLineOmitted(line, values))
    .map(line => fillLine(line, values))
    .join('\n');
}

export function findTemplateProblem(template: string): ProblemCode | undefined {
  const placeholders = listPlaceholders(template);
  const hasStrayBrace = /[{}]/.test(template.replace(PLACEHOLDER_PATTERN, ''));
  if (hasStrayBrace || placeholders.includes(undefined))
    return 'placeholderUnknown';
  if (!placeholders.includes('amount')) return 'templateNeedsAmount';
  return template.length > MAX_TEMPLATE_LENGTH ? 'templateTooLong' : undefined;
}
