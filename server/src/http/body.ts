import express from 'express';
import type { z } from 'zod/v3';
import { ApiError } from './apiError';

/** Room for the longest valid chat, even with every character written as an escape. */
export const jsonBodies = express.json({ limit: '1mb' });

/** Refuses bad input with a 400 that names the first field at fault. */
export function parseInput<Input>(
  schema: z.ZodType<Input, z.ZodTypeDef, unknown>,
  input: unknown,
): Input {
  if (input === undefined) {
    throw new ApiError('invalid_request', { message: 'The body must be application/json.' });
  }
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', {
    message: issue && `${issue.path.join('.') || 'body'}: ${issue.message}`,
  });
}
