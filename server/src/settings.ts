import express from 'express';
import { statSync } from 'node:fs';
import path from 'node:path';
import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod';

function isSender(value: string): boolean {
  const [sender, ...others] = addressparser(value, { flatten: true });
  return others.length === 0 && z.regexes.html5Email.test(sender?.address ?? '');
}

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

function isFolder(value: string): boolean {
  return statSync(value, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function isProxyList(value: string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);

/** Each description completes the sentence "NAME must be …". */
const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().refine(isSender).describe('one email address, with or without a name'),
  MODEL_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/\/v1\/?$/)
    .describe('an http:// or https:// URL that ends in /v1'),
  MODEL_NAME: z.string().describe("the model's name"),
  MODEL_API_KEY: z
    .string()
    .regex(/^[!-~]+$/)
    .optional()
    .describe('printable ASCII without spaces'),
  CODE_SECRET: z.string().min(32).describe('at least 32 characters long'),
  PORT: wholeNumber.pipe(z.number().max(65535)).default(8787).describe('a port number'),
  TRUST_PROXY: z
    .union([wholeNumber, z.string().refine(isProxyList)])
    .optional()
    .describe('a number of proxies, or their addresses or subnets separated by commas'),
  WEB_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .refine((origins) => origins.every(isOrigin))
    .default([])
    .describe('origins such as https://app.example.org, separated by commas'),
  CONTENT_DIR: z
    .string()
    // npm runs a workspace's script in that workspace; INIT_CWD is where the command was given.
    .transform((folder) => path.resolve(process.env.INIT_CWD ?? '.', folder))
    .refine(isFolder)
    .optional()
    .describe('a folder that exists'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset, as `NAME=` in an env file intends. */
export function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Throws one line that names each bad setting, and never its value, which may be a secret. */
export function readSettings(environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map((issue) => issue.path[0] as keyof Settings));
  const problems = [...names].map((name) =>
    name in given
      ? `${name} must be ${settingsSchema.shape[name].description}.`
      : `${name} is not set.`,
  );
  throw new Error(problems.join(' '));
}
