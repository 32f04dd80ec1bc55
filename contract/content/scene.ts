import { z } from 'zod/v3';
import { itemFields, wording } from './item';

/** No dots but the extension's, no colon and no leading slash, so it can't leave the pack's folder. */
const fileName = (...extensions: string[]) =>
  z
    .string()
    .max(200)
    .regex(
      new RegExp(`^[\\w-]+(/[\\w-]+)*\\.(${extensions.join('|')})$`),
      `Name a file in the pack's folder, such as scenes/lake.${extensions[0]}`,
    );

export const sceneSchema = z.object({
  ...itemFields,
  title: wording,
  description: z.optional(wording),
  posterAsset: fileName('jpg', 'png'),
  videoAsset: fileName('mp4'),
  audioAsset: fileName('m4a'),
});

export type PackScene = z.infer<typeof sceneSchema>;

export const filesOf = (scene: PackScene) => [
  scene.posterAsset,
  scene.videoAsset,
  scene.audioAsset,
];
