export interface ResolvableLabel {
  id: string;
  nameKey: string;
  mergedIntoId: string | null;
}

function getLowestIdLabel(first: ResolvableLabel, second: ResolvableLabel): ResolvableLabel {
  return second.id < first.id ? second : first;
}

function findMergeRoot(
  label: ResolvableLabel,
  labelsById: Map<string | null, ResolvableLabel>,
): ResolvableLabel {
  const path = [label];
  let target = labelsById.get(label.mergedIntoId);
  while (target && !path.includes(target)) {
    path.push(target);
    target = labelsById.get(target.mergedIntoId);
  }
  return target ? path.slice(path.indexOf(target)).reduce(getLowestIdLabel) : path[path.length - 1];
}

/**
 * Maps the id of each live label of one kind to the id that stands for it. It follows
 * `mergedIntoId` while the target is among `labels`, stops a cycle at its lowest id, and resolves
 * equal names to the lowest id.
 */
export function resolveLabels(labels: ResolvableLabel[]): Map<string, string> {
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  const roots = labels.map((label) => findMergeRoot(label, labelsById));
  const rootsByName = new Map<string, ResolvableLabel>();
  const getNameOwner = (root: ResolvableLabel): ResolvableLabel =>
    rootsByName.get(root.nameKey) ?? root;
  for (const root of roots) {
    rootsByName.set(root.nameKey, getLowestIdLabel(root, getNameOwner(root)));
  }
  return new Map(labels.map(({ id }, index) => [id, getNameOwner(roots[index]).id]));
}
