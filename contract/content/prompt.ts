import { z } from 'zod/v3';
import { itemFields, wording } from './item';

export const promptSchema = z.object({ ...itemFields, text: wording, category: wording });

export type Prompt = z.infer<typeof promptSchema>;
