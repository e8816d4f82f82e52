import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
  words: string;
  /** Otherwise only a change of words is spoken. */
  onAppearing: boolean;
}

/** Speaks through a phone's screen reader. A browser needs none: it reads alerts and live regions. */
export function Announcement({ words, onAppearing }: AnnouncementProps): null {
  const known = useRef(onAppearing ? null : words);
  useEffect(() => {
    if (words !== known.current) AccessibilityInfo.announceForAccessibility(words);
    known.current = words;
  }, [words]);
  return null;
}
