export type SourcePage = { url: string; title?: string };

/** Returns the link that the context menu passed in the query, or else the active tab. */
export async function getSourcePage(): Promise<SourcePage> {
  const linkUrl = new URLSearchParams(location.search).get("link");
  if (linkUrl !== null) return { url: linkUrl };

  const tab = (await chrome.tabs.query({ active: true, currentWindow: true })).at(0);
  return { url: tab?.url ?? "", title: tab?.title };
}
