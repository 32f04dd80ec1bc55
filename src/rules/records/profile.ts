import { z } from 'zod/v3';
import { daySchema } from '../days';
import { clockTimeSchema, instantSchema } from '../time';
import { idSchema } from './fields';

export const LIFESPAN = { min: 40, max: 120, usual: 80 };
export const THEMES = ['system', 'light', 'dark', 'olive', 'aegean', 'terracotta'] as const;
export const WIDGET_MODES = ['clock', 'quote', 'habits'] as const;

export const profileSchema = z.object({
  id: idSchema,
  birthDate: daySchema,
  lifespanYears: z.number().int().min(LIFESPAN.min).max(LIFESPAN.max),
  reminderTime: z.nullable(clockTimeSchema),
  theme: z.enum(THEMES),
  soundsOn: z.boolean(),
  hapticsOn: z.boolean(),
  widgetMode: z.enum(WIDGET_MODES),
  showClock: z.boolean(),
  readerFontSize: z.number().int().min(12).max(32),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const PROFILE_DEFAULTS = {
  lifespanYears: LIFESPAN.usual,
  reminderTime: null,
  theme: 'system',
  soundsOn: true,
  hapticsOn: true,
  widgetMode: 'clock',
  showClock: true,
  readerFontSize: 18,
} satisfies Partial<Profile>;
