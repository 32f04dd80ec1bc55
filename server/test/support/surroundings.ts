import assert from 'node:assert/strict';
import { verifyAnswerSchema } from '../../../contract/api';
import { createTemporaryDatabase, queryOnce } from '../../../dev/server/databases';
import { replyFromScript, type ModelCall, type Script } from '../../../dev/server/scriptedModel';
import type { CodeMail } from '../../../dev/server/smtpSink';
import { startStandIns } from '../../../dev/server/standIns';
import { newEmail, type Api } from './api';

/** What a server talks to, under the test's control: a new database, a mail server and a model. */
export async function startSurroundings() {
  const mails: CodeMail[] = [];
  const refusedAddresses = new Set<string>();
  const modelCalls: ModelCall[] = [];
  const nextScripts: Script[] = [];

  const database = await createTemporaryDatabase();
  const standIns = await startStandIns({
    onMail(mail) {
      mails.push(mail);
      if (refusedAddresses.has(mail.to)) throw new Error(`Refused ${mail.code} for ${mail.to}`);
    },
    script(call) {
      modelCalls.push(call);
      (nextScripts.shift() ?? replyFromScript)(call);
    },
  });

  async function obtainCode(api: Api, email: string): Promise<string> {
    assert.equal((await api.requestCode(email)).status, 204);
    return standIns.sink.lastCode(email) ?? assert.fail('No code arrived.');
  }

  return {
    environment: { ...standIns.environment, DATABASE_URL: database.url, PORT: '0' },
    mails,
    refusedAddresses,
    modelCalls,
    obtainCode,
    sql: (text: string, ...values: unknown[]) => queryOnce(database.url, text, values),
    scriptNextModelCall: (script: Script) => nextScripts.push(script),
    /** Leaves the model's next call unanswered, and hands it over once it arrives. */
    holdNextModelCall: () => new Promise<ModelCall>((resolve) => nextScripts.push(resolve)),
    async signIn(api: Api, email = newEmail()): Promise<string> {
      const answer = await api.verify(email, await obtainCode(api, email));
      return verifyAnswerSchema.parse(JSON.parse(answer.text)).token;
    },
    stop: () => standIns.stop().finally(database.drop),
  };
}

export type Surroundings = Awaited<ReturnType<typeof startSurroundings>>;
