const HOME = '/tabs/tonight';

/** Where `?next=` leads after sign-in. Anyone can write that link, so it must be a path of ours. */
export function nextScreen(next: unknown): string {
  const isOurs = typeof next === 'string' && /^(\/[\w-]+)+(\?[\w=&%.-]*)?$/.test(next);
  return isOurs ? next : HOME;
}
