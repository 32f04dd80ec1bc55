import { runService } from '../../server/src/runService';
import { createTemporaryDatabase } from './databases';
import { startStack } from './stack';

// A test runner that dies without stopping this process must not leave a database behind.
process.on('disconnect', () => process.emit('SIGTERM'));

runService(async () => {
  const database = await createTemporaryDatabase();
  try {
    const stack = await startStack({ ...process.env, DATABASE_URL: database.url });
    console.log(`A server on ${database.name} is listening on port ${stack.port}`);
    return { stop: () => stack.stop().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
});
