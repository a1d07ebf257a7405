const WINDOW_SIZE = { width: 380, height: 560 };

chrome.runtime.onInstalled.addListener(() => {
  chrome.contextMenus.create({ id: "add-link", title: "Add to Verbena", contexts: ["link"] });
});

// The popup page opens in a window of its own, which needs no permission and can also sign in.
chrome.contextMenus.onClicked.addListener(({ linkUrl = "" }) => {
  const url = chrome.runtime.getURL(`popup.html?${new URLSearchParams({ link: linkUrl })}`);
  void chrome.windows.create({ url, type: "popup", ...WINDOW_SIZE });
});
