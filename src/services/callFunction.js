import { DomainError } from '@rotaline/domain';
import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 70_000;
const PROBE_TIMEOUT_MS = 10_000;

function convertFunctionsError(functionName, error) {
  if (error.details?.code) return new DomainError(error.details.code, error.message, error.details);
  // Every response from a handler has `details.code`, so this call got no response from one.
  const code = error.code === 'functions/deadline-exceeded' ? 'timeout' : 'unreachable';
  return new DomainError(code, `${functionName} failed with ${error.code}: ${error.message}`, {
    code,
  });
}

/** Returns the result of a callable, or throws a DomainError with the server's code and details. */
export async function callFunction(
  functions,
  functionName,
  input = {},
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  // The SDK encodes `undefined` as null, which an optional field rejects; JSON omits the property.
  const payload = JSON.parse(JSON.stringify(input));
  try {
    const { data } = await httpsCallable(functions, functionName, { timeout: timeoutMs })(payload);
    return data;
  } catch (error) {
    throw convertFunctionsError(functionName, error);
  }
}

/** Returns true when the backend was unreachable or overloaded, and false for a refusal. */
export function isBackendFailure(error) {
  return error.code === 'unreachable' || error.code === 'timeout';
}

export async function checkFunctionsReachable(functions) {
  try {
    await callFunction(functions, 'checkConnection', {}, { timeoutMs: PROBE_TIMEOUT_MS });
    return true;
  } catch (error) {
    return !isBackendFailure(error);
  }
}
