type Choice = Pick<HTMLInputElement, 'accept'> &
  Partial<Pick<HTMLInputElement, 'capture' | 'multiple'>>;

/** Opens the browser's file chooser; no files when the person cancels. */
export function chooseFiles(choice: Choice): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, choice);
  // Safari on iOS loses the answer of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

const DOWNLOAD_START_MS = 60_000;

/** A download reads its blob some time after the click. */
export function revokeAfterDownload(uri: string): void {
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_START_MS);
}
