import { type ErrorBody, type ErrorCode, ERRORS } from '#domain/errors';

/** A refusal that the caller is meant to read. Anything else thrown is a fault. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message?: string, fields?: Record<string, string>) {
    super(message ?? ERRORS[code][1]);
    this.code = code;
    this.fields = fields;
  }

  get status(): number {
    return ERRORS[this.code][0];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function invalidField(field: string, message: string): AppError {
  return new AppError('invalid_input', message, { [field]: message });
}

/** For `executeTakeFirstOrThrow`. What the caller may not see looks the same as what is not there. */
export function notFound(): AppError {
  return new AppError('not_found');
}
