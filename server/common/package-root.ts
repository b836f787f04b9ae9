import { findPackageJSON } from 'node:module';
import { dirname } from 'node:path';

/** The same folder whether this runs from source or from the bundle. */
export const PACKAGE_ROOT = dirname(findPackageJSON(import.meta.url) ?? '.');
