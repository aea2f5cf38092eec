import type {
  Clipboard,
  ForegroundMonitor,
  Haptics,
  LinkOpener,
  NetworkMonitor,
  TokenStore,
} from '@/lib/dependencies';

const TOKEN_KEY = 'dev.sessionToken';

function addListeners(target: EventTarget, eventTypes: string[], listener: () => void): () => void {
  eventTypes.forEach((eventType) => target.addEventListener(eventType, listener));
  return () => eventTypes.forEach((eventType) => target.removeEventListener(eventType, listener));
}

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const network: NetworkMonitor = {
  subscribe(listener) {
    listener(navigator.onLine);
    return addListeners(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
};

export const foreground: ForegroundMonitor = {
  subscribe: (listener) => addListeners(document, ['visibilitychange'], () => listener(!document.hidden)),
};

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};

export const haptics: Haptics = { playSelection() {}, playSuccess() {} };

/** Records links instead of opening them, since the preview has no dialler or system settings. */
export function createLinkRecorder(): LinkOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    console.info(`The phone would open ${url}`);
  }
  return { openedUrls, openUrl, openSystemSettings: () => openUrl('app-settings:') };
}
