import { useEffect } from 'react';
import { useServices } from './useServices';

/** Announces `message` to the screen reader each time it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message !== null) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
