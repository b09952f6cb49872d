import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const APP_NAME = document.title;

/** Names the screen in view in the browser's tab, history and bookmarks. */
export default function PageTitle({ name }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = name ? `${name} · ${APP_NAME}` : APP_NAME;
  }, [isFocused, name]);
  return null;
}
