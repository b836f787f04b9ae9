import { Capacitor } from '@capacitor/core';

/** A link that opens the device's maps app. It uses the typed line, which is what names the door. */
export function directionsUrl({ line }: { line: string }): string {
  const destination = encodeURIComponent(line);
  return Capacitor.getPlatform() === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
