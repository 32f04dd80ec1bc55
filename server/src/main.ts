import { createLogger } from './logger';
import { runService } from './runService';
import { startServer } from './server';
import { readSettings } from './settings';

runService(() => startServer(readSettings(process.env), { logger: createLogger('info') }));
