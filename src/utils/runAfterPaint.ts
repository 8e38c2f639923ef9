const PAINT_DELAY_MS = 100;

/** Runs `task` once the current update has had time to paint, so that it does not delay what the user waits for. */
export const runAfterPaint = (task: () => void): void => void setTimeout(task, PAINT_DELAY_MS);
