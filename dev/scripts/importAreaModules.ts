import { readdirSync } from 'node:fs';
import path from 'node:path';

export interface AreaModule<Exports> {
  area: string;
  modulePath: string;
  exports: Exports;
}

/** Imports each `<area><suffix>` file in `directory` for which `isSelected(area)` is true. */
export async function importAreaModules<Exports>(
  directory: string,
  suffix: string,
  isSelected: (area: string) => boolean,
): Promise<AreaModule<Exports>[]> {
  const areas = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.basename(fileName, suffix))
    .filter(isSelected);
  return Promise.all(
    areas.map(async (area) => {
      const modulePath = path.join(directory, area + suffix);
      return { area, modulePath, exports: (await import(modulePath)) as Exports };
    }),
  );
}

export interface AreaFilter {
  matchesArea(area: string): boolean;
  matchesName(name: string): boolean;
}

/** Parses `AREA` or `AREA/TEXT`, where `TEXT` is part of a name. An empty filter matches all. */
export function parseAreaFilter(filter = ''): AreaFilter {
  const [areaPrefix = '', text = ''] = filter.toLowerCase().split('/');
  return {
    matchesArea: (area) => area.toLowerCase().startsWith(areaPrefix),
    matchesName: (name) => name.toLowerCase().includes(text),
  };
}
