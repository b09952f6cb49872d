import { useState } from 'react';
import { changedWeights, changeWeight } from '@/core/ranking/weights';
import { currentRanking, useRanking } from '@/hooks/records/useRanking';
import { saveWeights } from '@/stores/actions/ranking';

/**
 * Edits weights, with undo. `preview` shows a slider's position without saving
 * it, so that a whole drag is one write and one step of undo.
 */
export const useWeightEditor = () =>
  useWeightEditorOn(
    useRanking().weights,
    () => currentRanking().weights,
    saveWeights
  );

/** The same for any `saved` weights, which `readSaved()` gives outside a render. */
export function useWeightEditorOn(saved, readSaved, save) {
  const [dragged, setDragged] = useState(null);
  const [history, setHistory] = useState([]);

  /** `update` takes every category's weight and returns them changed. */
  async function apply(update) {
    const before = readSaved();
    const after = update(before);
    const weights = changedWeights(before, after);
    const saving = weights.length > 0 && save(weights);
    setDragged(null);
    if (await saving) {
      setHistory((steps) => [...steps, changedWeights(after, before)]);
    }
  }

  async function undo() {
    const weights = history.at(-1);
    setHistory(history.slice(0, -1));
    if (!(await save(weights))) setHistory(history);
  }

  function preview(category, weight) {
    const isMoved = readSaved().some(
      (entry) => entry.category === category && entry.weight !== weight
    );
    setDragged(isMoved ? { category, weight } : null);
  }

  return {
    weights: dragged
      ? changeWeight(saved, dragged.category, { weight: dragged.weight })
      : saved,
    canUndo: history.length > 0,
    preview,
    apply,
    change: (category, change) =>
      apply((weights) => changeWeight(weights, category, change)),
    undo,
  };
}
