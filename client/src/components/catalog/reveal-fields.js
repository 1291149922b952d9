import { useEffect } from 'react';

/** Scrolls a food's form to its end, where a scan puts the photo and values, and back if the name is refused. */
export function useRevealFields(scrollRef, { submitCount, isSubmitting, errors }, scannedColumns) {
  useEffect(() => {
    if (!scannedColumns) return undefined;
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [scrollRef, scannedColumns]);

  const refusedTry = !isSubmitting && (errors.name || errors.brand) ? submitCount : 0;
  useEffect(() => {
    if (refusedTry > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [scrollRef, refusedTry]);
}
