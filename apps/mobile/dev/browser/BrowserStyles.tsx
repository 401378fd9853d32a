/**
 * As on a phone, text inputs follow `placeholderTextColor` and grow with their text, and a covered
 * screen keeps its layout. At a height of 0, FlashList would lay out every row.
 */
export function BrowserStyles() {
  return (
    <style>{`
      :is(input, textarea):placeholder-shown { color: var(--placeholderTextColor); }
      textarea { field-sizing: content; }
      [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    `}</style>
  );
}
