/** The tab opens within the tap and gets its address later: one opened after a request counts as a pop-up. */
export async function showInBrowser(fetchLink: () => Promise<string>): Promise<void> {
  const tab = window.open('', '_blank');
  if (!tab) throw new Error('The browser blocked the new tab. Allow pop-ups for this site.');
  tab.opener = null;
  try {
    tab.location.replace(await fetchLink());
  } catch (error) {
    tab.close();
    throw error;
  }
}
