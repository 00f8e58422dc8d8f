import { searchKey } from '../../utils/text';
import type { PhoneticEncoder } from '../search/phonetics';
import {
  fillLine,
  findTemplateProblem,
  isLineOmitted,
  listPlaceholders,
  type Placeholder,
  PLACEHOLDER_PATTERN,
  type TemplateValues,
} from './templates';

export interface DerivedTemplate {
  text: string;
  /** False if the edit adds a number or changes the greeting, either of which may be meant for one customer. */
  isGeneral: boolean;
}

const WORD_OR_NUMBER = /[\p{L}\p{M}]+|\p{Nd}+([.,]\p{Nd}+)*/gu;
const ENDS_INSIDE_WORD = /[\p{L}\p{M}\p{Nd}]$/u;
const CONTINUES_WORD = /^([\p{L}\p{M}\p{Nd}]|[.,]\p{Nd})/u;
/** A shorter name matches whole words only. */
const MIN_PREFIX_LENGTH = 4;

const isNumber = (word: string): boolean => /^\d+$/.test(searchKey(word));

function listWords(text: string): string[] {
  return text.replace(PLACEHOLDER_PATTERN, ' ').match(WORD_OR_NUMBER) ?? [];
}

/** Replaces each whole occurrence of a value by its placeholder, the longest value first. */
function restorePlaceholders(
  text: string,
  values: TemplateValues,
  placeholders: readonly Placeholder[],
): string {
  return placeholders
    .filter(placeholder => values[placeholder] !== '')
    .sort((a, b) => values[b].length - values[a].length)
    .reduce(
      (source, placeholder) =>
        source.replaceAll(values[placeholder], (value, index: number) =>
          ENDS_INSIDE_WORD.test(source.slice(0, index)) ||
          CONTINUES_WORD.test(source.slice(index + value.length))
            ? value
            : `{${placeholder}}`,
        ),
      text,
    );
}

/** The inverse of `fillTemplate`, for a `message` that was edited after it was filled. */
function toTemplate(
  message: string,
  template: string,
  values: TemplateValues,
): string {
  const templateLines = template.split('\n');
  const oneLineValues = {
    ...values,
    details: values.details && '{details}',
    payment: values.payment && '{payment}',
  };
  const sourceByLine = new Map(
    templateLines
      .filter(line => !isLineOmitted(line, values))
      .map(line => [fillLine(line, oneLineValues), line]),
  );
  const lines = restorePlaceholders(message, values, ['details', 'payment'])
    .split('\n')
    .map(
      line =>
        sourceByLine.get(line) ??
        restorePlaceholders(line, values, ['name', 'amount', 'shop']),
    );
  // A line that is empty for this customer may have text for the next.
  for (const [index, line] of templateLines.entries()) {
    if (!isLineOmitted(line, values)) continue;
    const previousLine = templateLines[index - 1];
    const previousIndex = previousLine ? lines.indexOf(previousLine) : -1;
    lines.splice(previousIndex < 0 ? index : previousIndex + 1, 0, line);
  }
  return lines.join('\n').trim();
}

/** Matches a word of the name in any script or with a suffix, and a number with or without its grouping. */
function refersToCustomer(
  word: string,
  { name, amount, details }: TemplateValues,
  encode: PhoneticEncoder,
): boolean {
  const key = searchKey(word);
  if (isNumber(word))
    return listWords(`${name} ${amount} ${details}`)
      .map(searchKey)
      .includes(key);
  const sound = encode(word).crossScript;
  return listWords(name).some(nameWord => {
    const nameKey = searchKey(nameWord);
    return (
      sound === encode(nameWord).crossScript ||
      (nameKey.length >= MIN_PREFIX_LENGTH && key.startsWith(nameKey))
    );
  });
}

/**
 * Turns the owner's edit of one customer's `message` into a template for all.
 * Returns undefined if the edit overwrites one of `values`, or adds this customer's name or figures as text.
 */
export function deriveTemplate(
  message: string,
  template: string,
  values: TemplateValues,
  encode: PhoneticEncoder,
): DerivedTemplate | undefined {
  const text = toTemplate(message, template, values);
  const placeholders = listPlaceholders(text);
  const previousWords = listWords(template);
  const addedWords = listWords(text).filter(
    word => !previousWords.includes(word),
  );
  if (
    findTemplateProblem(text) ||
    listPlaceholders(template).some(name => !placeholders.includes(name)) ||
    addedWords.some(word => refersToCustomer(word, values, encode))
  )
    return undefined;

  const lines = text.split('\n');
  const keepsGreeting = template
    .split('\n')
    .filter(line => listPlaceholders(line).includes('name'))
    .every(line => lines.includes(line));
  return { text, isGeneral: keepsGreeting && !addedWords.some(isNumber) };
}
