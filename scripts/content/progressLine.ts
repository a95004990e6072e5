/** Counts up on one line of a terminal. In a log, it prints a line for each quarter instead. */
export function progressLine(label: string): (done: number, total: number) => void {
  return (done, total) => {
    const line = `${label}: ${done}/${total}`;
    if (process.stdout.isTTY) process.stdout.write(`\r${line}${done === total ? '\n' : ''}`);
    else if (done === total || done % Math.ceil(total / 4) === 0) process.stdout.write(`${line}\n`);
  };
}
