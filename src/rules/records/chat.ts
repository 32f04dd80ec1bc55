import { z } from 'zod/v3';
import { instantSchema } from '../time';
import { idSchema } from './fields';

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  status: z.enum(['sent', 'pending', 'failed']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
