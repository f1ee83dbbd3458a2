import type { Locator } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Taps a button that opens the print dialog, and gives the text of the PDF that the dialog would save. */
export async function textPrintedBy(control: Locator): Promise<string> {
  const page = control.page();
  await page.evaluate(() => {
    delete document.body.dataset.printed;
    const catchPrint = ({ target }: Event): void => {
      const frame = target instanceof HTMLIFrameElement && target.contentWindow;
      if (frame)
        frame.print = () => void (document.body.dataset.printed = frame.document.documentElement.outerHTML);
    };
    document.addEventListener('load', catchPrint, true);
  });
  await control.tap();
  const printed = await page.locator('body[data-printed]').getAttribute('data-printed');

  const paper = await page.context().newPage();
  await paper.setContent(printed!);
  const pdf = await paper.pdf();
  await paper.close();
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
}
