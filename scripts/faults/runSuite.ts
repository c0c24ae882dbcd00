import { parseArgs } from 'node:util';
import * as v from 'valibot';

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/**
 * Calls `runTarget` for each entry of `runCountByName` and prints its result.
 * Flags: `--seed <integer>`, `--only <name>` and `--runs <count for each target>`.
 */
export async function runSuite<Name extends string>(
  runCountByName: Record<Name, number>,
  runTarget: (name: Name, runCount: number, seed: number) => Promise<object>,
): Promise<void> {
  const names = Object.keys(runCountByName) as Name[];
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      only: { type: 'string' },
      runs: { type: 'string' },
    },
  });
  const seed = v.parse(integerSchema, values.seed);
  const selectedName = v.parse(v.optional(v.picklist(names)), values.only);
  const runCountOverride = v.parse(v.optional(integerSchema), values.runs);

  for (const name of selectedName ? [selectedName] : names) {
    const runCount = runCountOverride ?? runCountByName[name];
    const result = await runTarget(name, runCount, seed);
    console.log(`${name} passed with seed ${seed}:`, result);
  }
}
