import { z } from 'zod/v3';
import { itemFields, wording } from './item';

export const sceneSchema = z.object({
  ...itemFields,
  title: wording,
  posterAsset: wording,
  videoAsset: wording,
  audioAsset: wording,
});

export type PackScene = z.infer<typeof sceneSchema>;
