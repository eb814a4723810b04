import { startTransition, useEffect, useState } from 'react';

/** False in the render that mounts the caller. Content that waits for it does not delay that frame. */
export function useIsFirstFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    return () => cancelAnimationFrame(requestId);
  }, []);
  return isDrawn;
}
