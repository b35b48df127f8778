import { useEffect, useState } from 'react';

const OPAQUE_COLOR_PATTERN = /^rgb\((\d+), (\d+), (\d+)\)$/;
const MIDDLE_CHANNEL_VALUE = 128;

function isTopDark(): boolean {
  const channels = document
    .elementsFromPoint(innerWidth / 2, 1)
    .map((element) => OPAQUE_COLOR_PATTERN.exec(getComputedStyle(element).backgroundColor))
    .find((match) => match !== null)
    ?.slice(1);
  return channels?.every((channel) => Number(channel) < MIDDLE_CHANNEL_VALUE) ?? false;
}

/** react-native-web ignores `<StatusBar barStyle>`, so this reads the background under the bar. */
export function useIsTopDark(): boolean {
  const [isDark, setIsDark] = useState(isTopDark);
  useEffect(() => {
    let frameId = 0;
    const observer = new MutationObserver(() => {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => setIsDark(isTopDark()));
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    return () => observer.disconnect();
  }, []);
  return isDark;
}
