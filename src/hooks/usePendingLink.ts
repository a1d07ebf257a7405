import { useEffect, useState } from "react";
import { Linking } from "react-native";

/** Returns the link that launched the app or arrived while signed out. A sign-out discards it. */
export function usePendingLink(isSignedIn: boolean): string | null {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => void Linking.getInitialURL().then(setUrl), []);

  useEffect(() => {
    if (isSignedIn) return () => setUrl(null);
    const subscription = Linking.addEventListener("url", (event) => setUrl(event.url));
    return () => subscription.remove();
  }, [isSignedIn]);

  return url;
}
