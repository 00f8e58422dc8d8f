import { plainFigures } from '../../utils/text';

/** Returns the first phone number in `cell`. A number that a spreadsheet rounded to `9.88E+09` is not one. */
export function parsePhoneCell(cell: string): string | undefined {
  if (cell === '' || /\de\+?\d/i.test(cell)) return undefined;
  const text = plainFigures(cell).replace(/\.0+$/, '');
  return /\+?\d{10,15}(?!\d)|\+?\d(?:[ ()-]{0,2}\d){6,14}(?!\d)/
    .exec(text)?.[0]
    .replace(/[()]/g, '')
    .slice(0, 30);
}

export function looksLikePhone(cell: string): boolean {
  return /^\+?\d{10,13}(?:$|[/,])/.test(
    plainFigures(cell).replace(/[ ()-]/g, ''),
  );
}
