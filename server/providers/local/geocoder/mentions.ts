import { fold } from './fold.ts';
import type { Town, Towns } from './towns.ts';
import { OTHER_NAMES, STREET_BEGINNINGS, STREET_ENDINGS } from './vocabulary.ts';

/** Words of an address that are the name of one or more towns. */
export interface Mention {
  towns: Town[];
  /** The rest of the address, folded. */
  before: string;
  after: string;
  /** Nothing but a postcode stands between it and the next comma. */
  endsPart: boolean;
}

const MAX_WORDS_IN_NAME = 5;
/** The town comes late in an address, and weighing every pair of mentions takes time. */
const MAX_MENTIONS = 6;

export function mentionsIn(towns: Towns, address: string): Mention[] {
  const parts = address.split(/[,;\n]/).map((part) => fold(part).split(' '));
  const mentions: Mention[] = [];
  parts.forEach((words, partIndex) => {
    for (let start = 0; start < words.length; start++) {
      const { end, named } = longestName(towns, words, start);
      if (named.length > 0 && !isStreet(words, start, end)) {
        mentions.push({
          towns: named,
          before: [...parts.slice(0, partIndex), words.slice(0, start)].flat().join(' '),
          after: [words.slice(end), ...parts.slice(partIndex + 1)].flat().join(' '),
          endsPart: words.slice(end).every((word) => /\d/.test(word)),
        });
        start = end - 1;
      }
    }
  });
  return mentions.slice(-MAX_MENTIONS);
}

function longestName(towns: Towns, words: string[], start: number): { end: number; named: Town[] } {
  for (let end = Math.min(words.length, start + MAX_WORDS_IN_NAME); end > start; end--) {
    const phrase = words.slice(start, end).join(' ');
    const otherName = OTHER_NAMES.get(phrase);
    const named = [...towns.named(phrase), ...(otherName ? towns.named(otherName) : [])];
    if (named.length > 0) return { end, named };
  }
  return { end: start, named: [] };
}

function isStreet(words: string[], start: number, end: number): boolean {
  const at = (index: number): string => words[index] ?? '';
  const afterLinkWord = /^(de|du|di|da|do|del)$/.test(at(start - 1)) ? start - 2 : start - 1;
  const beginning = at(afterLinkWord);
  return (
    STREET_ENDINGS.has(at(end)) ||
    (start > 0 && STREET_ENDINGS.has(at(end - 1))) ||
    // "Park Avenue Leeds" ends a street, where "12 avenue de Versailles" begins one.
    (STREET_BEGINNINGS.has(beginning) && !/^\D+$/.test(at(afterLinkWord - 1)))
  );
}
