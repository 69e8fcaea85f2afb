import * as WebBrowser from 'expo-web-browser';

import { useToast } from './useToast';

/** Returns the function that opens a web page in the in-app browser. */
export function useOpenLink(): (url: string) => void {
  const { showError } = useToast();
  return (url) => void WebBrowser.openBrowserAsync(url).catch(showError);
}
