import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';

const ids = z.array(z.coerce.string()).default([]);
const objectSchema = z.object({
  isa: z.string(),
  name: z.string().optional(),
  path: z.string().optional(),
  sourceTree: z.string().optional(),
  fileRef: z.string().optional(),
  target: z.string().optional(),
  mainGroup: z.string().optional(),
  buildConfigurationList: z.string().optional(),
  buildSettings: z.record(z.string(), z.unknown()).default({}),
  children: ids,
  files: ids,
  targets: ids,
  dependencies: ids,
  buildPhases: ids,
  buildConfigurations: ids,
});
const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
});
type ProjectObject = z.infer<typeof objectSchema>;

export interface XcodeTarget {
  name: string;
  /** The sources, resources and embedded products. */
  filePaths: string[];
  dependencyNames: string[];
  /** One record per build configuration. */
  buildSettings: Record<string, unknown>[];
}

/** Paths are relative to mobile/; a build product has only its name. Throws on a dangling id. */
export function readXcodeProject(text: string): { filePaths: string[]; targets: XcodeTarget[] } {
  const { rootObject, objects } = projectSchema.parse(parse(text));
  const pathsById = new Map<string | undefined, string>();

  function getObject(id: string | undefined): ProjectObject {
    const object = objects[id ?? ''];
    if (!object) {
      throw new Error(`project.pbxproj refers to the missing object ${id}.`);
    }
    return object;
  }

  function collectPaths(id: string | undefined, parentPath: string): void {
    const object = getObject(id);
    const objectPath = path.posix.join(parentPath, object.path ?? '');
    if (object.isa === 'PBXFileReference' && object.sourceTree === '<group>') {
      pathsById.set(id, objectPath);
    }
    object.children.forEach((childId) => collectPaths(childId, objectPath));
  }

  function readTarget(target: ProjectObject): XcodeTarget {
    const buildFiles = target.buildPhases.flatMap((id) => getObject(id).files).map(getObject);
    const configurationIds = getObject(target.buildConfigurationList).buildConfigurations;
    return {
      name: target.name ?? '',
      filePaths: buildFiles.flatMap(
        ({ fileRef }) => pathsById.get(fileRef) ?? getObject(fileRef).path ?? [],
      ),
      dependencyNames: target.dependencies.flatMap(
        (id) => getObject(getObject(id).target).name ?? [],
      ),
      buildSettings: configurationIds.map((id) => getObject(id).buildSettings),
    };
  }

  const project = getObject(rootObject);
  collectPaths(project.mainGroup, 'ios');
  return {
    filePaths: [...pathsById.values()],
    targets: project.targets.map(getObject).map(readTarget),
  };
}
