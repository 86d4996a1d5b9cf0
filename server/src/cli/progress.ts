import yoctoSpinner from "yocto-spinner";

/** Shows what `work` is doing on one line of a terminal. In a pipe or a log it prints nothing. */
export async function withProgress<Result>(work: (show: (text: string) => void) => Promise<Result>): Promise<Result> {
  if (!process.stderr.isTTY) return work(() => undefined);
  const spinner = yoctoSpinner().start();
  try {
    return await work((text) => (spinner.text = text.slice(0, (process.stderr.columns || 80) - 4)));
  } finally {
    spinner.stop();
  }
}
