import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const MOST_TRIES = 20;
const ROOM_ABOVE = 72;

const nextFrame = () => new Promise(requestAnimationFrame);
const topOf = (view) =>
  new Promise((resolve) => view.measureInWindow((x, y) => resolve(y)));

/**
 * Scrolls a feed to the writing in a link's `?entry=`, which a FoundMark marks.
 * The list only guesses the height of rows that it has not drawn, so one jump
 * misses: this goes on until the mark stops moving.
 */
export function useFoundWriting(listRef, entries) {
  const { entry: id } = useLocalSearchParams();
  const frameRef = useRef(null);
  const markRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const index = id ? entries.findIndex((entry) => entry.id === id) : -1;

  /** Resolves to how far the mark was from its place, or null if it is not drawn. */
  const approach = useEffectEvent(async () => {
    const list = listRef.current;
    if (!list || !frameRef.current) return null;
    if (!markRef.current) {
      if (index >= 0) await list.scrollToIndex({ index });
      return null;
    }
    const [mark, frame] = await Promise.all(
      [markRef.current, frameRef.current].map(topOf)
    );
    const distance = Math.round(mark - frame - ROOM_ABOVE);
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
    list.scrollToOffset({ offset, animated: false });
    return distance;
  });

  const isListed = index >= 0;
  useEffect(() => {
    if (!id || !isLoaded) return undefined;
    let triesLeft = MOST_TRIES;
    async function settle(before) {
      const distance = await approach();
      // A scroll is reported a frame or two after it is asked for.
      await nextFrame().then(nextFrame).then(nextFrame);
      const isStill = distance !== null && distance === before;
      triesLeft -= 1;
      if (!isStill && triesLeft > 0) await settle(distance);
    }
    settle();
    return () => {
      triesLeft = 0;
    };
  }, [id, isLoaded, isListed]);

  return { found: { id, markRef }, frameRef, onLoad: () => setIsLoaded(true) };
}
