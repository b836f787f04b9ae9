const TONES = ['terracotta', 'herb', 'saffron'] as const;

/** A colour of the palette that stays the same for a name. */
export function toneOf(name: string): string {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? TONES[0];
}

export function initialOf(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '♥';
}
