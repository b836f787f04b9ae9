/** Controls, line breaks and direction marks; not the joiners, which hold emoji and words together. */
const UNSAFE = /(?![\u200C\u200D])[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Text on one line that cannot move the cursor, recolour the screen or pass for another row. */
export function terminalSafe(text: string): string {
  return text.replace(UNSAFE, (character) =>
    character === '\n' ? ' ⏎ ' : `\\u{${character.codePointAt(0)?.toString(16) ?? ''}}`,
  );
}
