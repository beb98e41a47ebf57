import { getErrorMessage } from '../common/errors';

export function parseEnumValue<T extends string | number>(
  optionName: string,
  value: string | undefined,
  allowedValues: readonly T[],
): T {
  const match = allowedValues.find((allowedValue) => String(allowedValue) === value);
  if (match === undefined) {
    throw new Error(
      `${optionName} must be one of ${allowedValues.join(', ')}; received ${value ?? 'no value'}`,
    );
  }
  return match;
}

export function parsePositiveInteger(optionName: string, value: string): number {
  if (!/^[1-9]\d*$/.test(value))
    throw new Error(`${optionName} must be a positive integer; received ${value}`);
  return Number(value);
}

/** Sets the exit code that `command` returns. If it throws, prints the message and sets code 2. */
export function runCommand(command: () => number): void {
  try {
    process.exitCode = command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 2;
  }
}
