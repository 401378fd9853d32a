/** Makes text inputs follow `placeholderTextColor` and grow with their text, as on a phone. */
export function BrowserInputStyles() {
  return (
    <style>{`
      :is(input, textarea):placeholder-shown { color: var(--placeholderTextColor); }
      textarea { field-sizing: content; }
    `}</style>
  );
}
