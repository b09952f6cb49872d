import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useReveal } from '@/components/ui/layout/Scroller';

/** iOS scrolls no multiline field clear of the keyboard. Returns the view's `onLayout`. */
export function useStayInView(view, isWanted) {
  const reveal = useReveal();
  useEffect(() => {
    if (!isWanted) return undefined;
    const show = () => reveal(view.current);
    if (Keyboard.isVisible()) show();
    const keyboard = Keyboard.addListener('keyboardDidShow', show);
    return () => keyboard.remove();
  }, [isWanted, reveal, view]);
  return () => isWanted && Keyboard.isVisible() && reveal(view.current);
}
