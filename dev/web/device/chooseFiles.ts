/** Opens the browser's file dialog. Resolves to no files if it is cancelled. */
export function chooseFiles(
  options?: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', ...options });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}
