// Runs the app's own services from a terminal: npm run -s probe -- VERB ...
import { UserError } from "../../src/services/errors";

/** Each verb is a file beside this one. What it yields is printed as one line of JSON. */
type Verb = { run(args: string[]): AsyncIterable<unknown> };

const VERBS = ["quickadd", "repeat", "import", "detect", "scan", "read"];

async function main([name = "", ...args]: string[]) {
  if (!VERBS.includes(name)) throw new UserError(`Usage: probe ${VERBS.join("|")} ...`);
  const verb: Verb = await import(`./${name}.ts`);
  for await (const value of verb.run(args)) process.stdout.write(`${JSON.stringify(value)}\n`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
