import type { Service } from '../../server/src/runService';
import type { Environment } from '../../server/src/settings';
import { startScriptedModel, type Script } from './scriptedModel';
import { startSmtpSink, type CodeMail, type SmtpSink } from './smtpSink';

export interface StandInOptions {
  onMail?: (mail: CodeMail) => void;
  script?: Script;
}

export interface StandIns extends Service {
  sink: SmtpSink;
  /** Every setting that the server needs, except its database. */
  environment: Environment;
}

export async function startStandIns({ onMail, script }: StandInOptions = {}): Promise<StandIns> {
  const [sink, model] = await Promise.all([startSmtpSink(onMail), startScriptedModel(script)]);
  return {
    sink,
    environment: {
      SMTP_URL: sink.url,
      MAIL_FROM: 'Hodie <codes@hodie.test>',
      MODEL_URL: model.url,
      MODEL_NAME: 'scripted',
      CODE_SECRET: 'a secret for development, and nowhere else',
    },
    async stop() {
      await Promise.all([sink.stop(), model.stop()]);
    },
  };
}
