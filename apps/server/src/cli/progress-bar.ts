import type { Progress, ProgressListener } from '../progress';

const BAR_WIDTH = 24;

function formatProgress({ stage, completedCount, totalCount }: Progress): string {
  if (totalCount === 0) return `${stage}...`;
  const fraction = Math.min(1, completedCount / totalCount);
  const bar = '█'.repeat(Math.round(fraction * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
  return `${bar} ${String(Math.floor(fraction * 100)).padStart(3)}% ${stage}`;
}

/** Draws the progress of `task` on standard error. A log file gets one line per stage instead. */
export async function runWithProgressBar<Result>(
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const output = process.stderr;
  let previousLine = '';

  function replaceLine(line: string): void {
    output.cursorTo(0);
    output.write(line.slice(0, output.columns - 1));
    output.clearLine(1);
  }

  try {
    return await task((progress) => {
      const line = output.isTTY ? formatProgress(progress) : progress.stage;
      if (line === previousLine) return;
      previousLine = line;
      if (output.isTTY) replaceLine(line);
      else output.write(`${line}\n`);
    });
  } finally {
    if (output.isTTY) replaceLine('');
  }
}
