import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this many points of the end, the list counts as at its end. */
const NEAR_END = 24;

interface Following {
  following: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Call when the content or its frame changes size. */
  stayAtEnd(): void;
  follow(): void;
}

/**
 * Pins a list to its end until the admin scrolls up. FlashList's own setting goes by distance alone, so it
 * stops following when the keyboard, a banner or a long message moves the end away.
 */
export function useFollowing(startsAtEnd: boolean, hasEnd: boolean, scrollToEnd: () => void): Following {
  const [following, setFollowing] = useState(startsAtEnd);
  // Scroll and size events can come between two renders.
  const latest = useRef({ offset: 0, following });
  return {
    following: following && hasEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const nearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
      const wentUp = contentOffset.y < latest.current.offset;
      const follows = hasEnd && (nearEnd || (latest.current.following && !wentUp));
      latest.current = { offset: contentOffset.y, following: follows };
      setFollowing(follows);
    },
    follow() {
      latest.current.following = hasEnd;
      setFollowing(hasEnd);
    },
    stayAtEnd() {
      if (latest.current.following && hasEnd) scrollToEnd();
    },
  };
}
