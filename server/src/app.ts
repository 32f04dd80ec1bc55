import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import { deleteAccount } from './account';
import { requestCode, signOut, verifyCode } from './auth/handlers';
import { chat } from './chat/handler';
import { contentRoutes } from './content';
import { saveFeedback } from './feedback';
import { checkHealth } from './health';
import { jsonBodies } from './http/body';
import { answerError, answerNotFound } from './http/errorAnswers';
import { logRequests } from './http/requestLog';
import type { Services } from './services';
import type { Settings } from './settings';

export function createApp(settings: Settings, services: Services, extraRoutes?: Router): Express {
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY ?? false);
  app.disable('x-powered-by');
  // Only content can be cached, and it brings its own ETag.
  app.disable('etag');

  app.use(logRequests(services.logger));
  app.use(helmet());
  app.use(
    cors({ origin: settings.WEB_ORIGINS, exposedHeaders: ['ETag', 'Retry-After'], maxAge: 7200 }),
  );
  app.use(jsonBodies);

  app.post('/chat', chat(services));
  app.post('/auth/request-code', requestCode(services));
  app.post('/auth/verify', verifyCode(services));
  app.post('/auth/sign-out', signOut(services));
  app.post('/feedback', saveFeedback(services));
  app.delete('/account', deleteAccount(services));
  app.get('/health', checkHealth(services));
  if (settings.CONTENT_DIR) app.use('/content', contentRoutes(settings.CONTENT_DIR));
  if (extraRoutes) app.use(extraRoutes);

  app.use(answerNotFound);
  app.use(answerError);
  return app;
}
