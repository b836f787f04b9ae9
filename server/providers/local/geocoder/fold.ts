const LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'a', œ: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** A name reduced to what survives however it is typed: `Saint-Étienne` gives `st etienne`. */
export function fold(name: string): string {
  return (
    name
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\p{M}'’‘ʻ`]/gu, '')
      .replace(/[ßøæœłđı]/g, (letter) => LETTERS[letter] ?? letter)
      // Without the right keyboard, ü is typed as either u or ue.
      .replace(/(?<=[aou])e/g, '')
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .replace(/\b(s|m|f)(?:aint|ankt|ount|ort)\b/g, '$1t')
      .trim()
  );
}

/** The name in daily speech, such as `newcastle` for `newcastle upon tyne`. */
export function shorten(folded: string): string {
  return folded.replace(/ (?:city$|(?:upon|on|under|am|an der|im|in|sur|en|de|del|aan) .+)/, '');
}
