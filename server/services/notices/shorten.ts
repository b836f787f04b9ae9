interface Wording {
  title: string;
  body: string;
}

const graphemes = new Intl.Segmenter();

/** A name of emoji runs to kilobytes, but a push takes 4,096 bytes and a broadcast 8,000. */
export function shorten({ title, body }: Wording): Wording {
  return { title: clip(title, 300), body: clip(body, 1200) };
}

function clip(text: string, maxBytes: number): string {
  if (Buffer.byteLength(text) <= maxBytes) return text;
  let kept = '';
  for (const { segment } of graphemes.segment(text)) {
    if (Buffer.byteLength(kept + segment) > maxBytes) break;
    kept += segment;
  }
  return `${kept}…`;
}
