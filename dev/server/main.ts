import { runService } from '../../server/src/runService';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { startStack } from './stack';

runService(async () => {
  const DATABASE_URL = devDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) => {
    console.log(
      `PostgreSQL is not available (${message || code}), so sign-in, chat and feedback are off. Start it or set DATABASE_URL.`,
    );
    // Not a failure: the app is local-first, and starts without its server.
    process.exit(0);
  });

  const stack = await startStack(
    { ...process.env, DATABASE_URL },
    { onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`) },
  );
  console.log(`The server is listening on port ${stack.port}: ${stack.url}`);
  return stack;
});
