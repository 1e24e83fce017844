// What the saved list should be after each thing that a thumb can do to it.

export interface Model {
  order: string[];
  /** The deletes that Undo can take back, the latest last. */
  removed: { refId: string; index: number }[];
}

export type Change = (model: Model) => Model;

const putAt = (order: string[], refId: string, index: number): string[] =>
  order.filter((other) => other !== refId).toSpliced(index, 0, refId);

export const unchanged: Change = (model) => model;

export const deleting =
  (refId: string): Change =>
  (model) => {
    const index = model.order.indexOf(refId);
    if (index === -1) return model;
    return {
      order: model.order.toSpliced(index, 1),
      removed: [...model.removed, { refId, index }],
    };
  };

export const moving =
  (refId: string, target: (order: string[]) => number): Change =>
  (model) =>
    model.order.includes(refId)
      ? { ...model, order: putAt(model.order, refId, target(model.order)) }
      : model;

export const undoing: Change = (model) => {
  const latest = model.removed.at(-1);
  if (!latest) return model;
  return {
    order: putAt(model.order, latest.refId, latest.index),
    removed: model.removed.slice(0, -1),
  };
};
