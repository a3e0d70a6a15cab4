import { getDocumentAsync } from "expo-document-picker";

import type { LinkService, SharingService } from "@/lib/services";

async function openInNewTab(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}

/** A shared file is downloaded, and a shared link opens in a new tab. */
export const sharing: SharingService = {
  shareFile: async ({ name, mimeType, text }) => {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
  removeSharedFiles: () => {},
  shareLink: ({ url }) => openInNewTab(url),
  pickDocument: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};

export const links: LinkService = {
  openUrl: openInNewTab,
  canOpenUrl: async (url) => /^(https?|mailto):/.test(url),
  openWebPage: openInNewTab,
  openSettings: async () => window.alert("Change the permission in the browser's site settings."),
  // In a browser, React Navigation reads deep links from the address bar.
  consumeInitialUrl: () => null,
  subscribe: () => () => {},
};
