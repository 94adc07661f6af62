import type {z} from 'zod';

export type Environment = Record<string, string | undefined>;

/** A fault that the operator can fix. Entry points print its message as one line, without a stack trace. */
export class StartupError extends Error {}

/** Parses `environment`, treating an empty variable as unset. Throws a StartupError naming the first invalid one. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  throw new StartupError(`${name} is ${variables[name] === undefined ? 'not set' : 'invalid'}; ${issue?.message}`);
}

/** Runs the main function of a command. A StartupError ends the process with its message and exit code 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
