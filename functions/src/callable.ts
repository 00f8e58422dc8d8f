import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../src/domain/cloud/region';

export type Callable = CallableFunction<unknown, unknown>;

/** Cloud Functions by the names that they are deployed under. */
export type Callables = Record<string, Callable>;

export interface Caller {
  uid: string;
  /** When the caller last typed the password. */
  signedInAtMs: number;
}

/** `maxInstances` bounds what a fault or a flood of calls can cost. */
const DEFAULT_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
};

/** The input of a function that takes none. */
export const noInput = z.strictObject({}).nullish();

function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const input = schema.safeParse(data);
  if (!input.success)
    throw new HttpsError('invalid-argument', z.prettifyError(input.error));
  return input.data;
}

/** A function that needs no sign-in. It must write nothing and return no user data. */
export function createPublicCallable<Input>(
  schema: z.ZodType<Input>,
  handle: (input: Input) => unknown,
): Callable {
  return onCall(DEFAULT_OPTIONS, ({ data }) =>
    handle(parseInput(schema, data)),
  );
}

/** A function that runs only for a signed-in caller with valid input. It acts on `caller.uid`, never on a uid in the input. */
export function signedInCallable<Input>(
  schema: z.ZodType<Input>,
  handle: (input: Input, caller: Caller) => unknown,
  options: CallableOptions = {},
): Callable {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    return handle(parseInput(schema, data), {
      uid: auth.uid,
      signedInAtMs: auth.token.auth_time * 1000,
    });
  });
}
