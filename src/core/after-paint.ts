/** Runs a task once what was just drawn is on screen. The result cancels it. */
export function afterPaint(task: () => void): () => void {
  // A frame's callback runs before that frame is painted, so this takes two.
  let frame = requestAnimationFrame(() => {
    frame = requestAnimationFrame(task);
  });
  return () => cancelAnimationFrame(frame);
}
