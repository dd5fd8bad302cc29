import type { Phone } from './phone';

/** Taps the button named `buttonName`, and answers the file picker with `contentByName`. */
export async function choosePdfs(
  phone: Phone,
  buttonName: string,
  contentByName: Record<string, Buffer>,
) {
  const pendingChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  const files = Object.entries(contentByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/pdf',
  }));
  await (await pendingChooser).setFiles(files);
}

/** Returns a page of the open PDF, which is visible only once it has been drawn. */
export function getDrawnPage(phone: Phone, pageNumber: number) {
  return phone.page.getByRole('img', { name: `Page ${pageNumber}`, exact: true }).locator('canvas');
}
