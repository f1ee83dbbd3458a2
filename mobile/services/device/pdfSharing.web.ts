let lastFrame: HTMLIFrameElement | undefined;

/** Opens the print dialog on the page. On the web, expo-print would print the app's own screen instead. */
export async function shareAsPdf(html: string, name: string): Promise<void> {
  // Some browsers return from print() at once, so a frame stays until the next one replaces it.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.title = name;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
