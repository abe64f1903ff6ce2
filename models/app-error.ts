import type { ParseKeys } from "i18next";

/** The translation key of the message that the user sees. */
export type ErrorCode = Extract<ParseKeys, `${string}.errors.${string}`>;

/** An expected failure. `message` is for developers; screens translate `code` with `values`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: Record<string, string | number>;

  constructor(code: ErrorCode, message: string, details: { values?: AppError["values"]; cause?: unknown } = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.values = details.values ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** Validators return their error, so that a form can show it and a service can throw it. */
export function throwIfError(error: AppError | null): void {
  if (error) {
    throw error;
  }
}

/** One item that a batch job left out. */
export interface SkippedItem {
  name: string;
  error: unknown;
}
