import { crc32 } from 'node:zlib';
import { around } from 'geokdbush';
import type { Point } from '#domain/geo';
import { fold, shorten } from './fold.ts';
import { type PackedTowns, packTowns } from './pack-towns.ts';

export interface Town extends Point {
  name: string;
  country: string;
  regionCode: string;
  region: string;
  county: string;
  /** Known only for large towns. */
  population: number | undefined;
}

export interface Towns {
  named(folded: string): Town[];
  /** The nearest first. */
  near(point: Point, count: number): Town[];
}

let loading: Promise<Towns> | undefined;

/** Reads the list on first use, so that the server starts without waiting for it. */
export function loadTowns(): Promise<Towns> {
  loading ??= packTowns().then(unpack, (error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

function unpack({ rows, offsets, nameHashes, points }: PackedTowns): Towns {
  function townAt(index: number): Town {
    const [name = '', lat, lng, country = '', regionCode = '', region = '', county = '', size] =
      rows.toString('utf8', offsets[index], offsets[index + 1]).split('\t');
    const population = size ? Number(size) * 1000 : undefined;
    const point = { lat: Number(lat), lng: Number(lng) };
    return { name, ...point, country, regionCode, region, county, population };
  }

  return {
    named(folded) {
      const hash = crc32(folded);
      const found = new Set<number>();
      for (let at = nameHashes.indexOf(hash); at >= 0; at = nameHashes.indexOf(hash, at + 1)) {
        found.add(Math.floor(at / 2));
      }
      return [...found]
        .map(townAt)
        .filter(({ name }) => fold(name) === folded || shorten(fold(name)) === folded);
    },

    near: ({ lat, lng }, count) => around(points, lng, lat, count).map(townAt),
  };
}
