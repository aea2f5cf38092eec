/** expo-sharing opens the app with `<scheme>://expo-sharing` and keeps the content itself. */
const SHARE_LINK_PATTERN = /^[a-z][\w.+-]*:\/\/expo-sharing(?:[/?]|$)/;

/** Maps a link from the system to a route. expo-router requires this name and signature. */
export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK_PATTERN.test(path) ? '/import' : path;
}
