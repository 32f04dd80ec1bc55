import { ZodError } from 'zod/v3';
import { messageOf } from '../../src/rules/errors';
import { sealPack } from './seal';

const faultsIn = (error: unknown) =>
  error instanceof ZodError
    ? error.issues.map(({ path, message }) => `${path.join('.') || 'pack'}: ${message}`)
    : [messageOf(error)];

try {
  const [, , folder] = process.argv;
  if (!folder) throw new Error('Usage: npx tsx scripts/pack FOLDER');
  console.log(`Version ${sealPack(folder).version} is ready to publish.`);
} catch (error) {
  console.error(faultsIn(error).join('\n'));
  process.exitCode = 1;
}
