/** Prints the command's result as a last line of JSON, or its error's message with exit code 1. */
export function runCommand(command: (commandArguments: string[]) => Promise<unknown>): void {
  command(process.argv.slice(2)).then(
    (result) => console.log(JSON.stringify(result)),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
