import type { Services } from '../src/services';
import type { FakeBilling } from './fakes/billing';

/** Plays the part of a store that tells the server about purchases, through its dev route. */
export function sharePlanWithServer(
  services: Services,
  billing: FakeBilling,
  serverUrl: string,
): Services {
  const { api, secrets } = services;
  if (!api) return services;
  let lastShared: string | undefined;
  let inTurn = Promise.resolve();

  async function post(token: string) {
    const { active, expiresAt } = billing.state.getState().owned;
    const body = JSON.stringify({ paidUntil: active ? expiresAt : null });
    if (lastShared === token + body) return;
    const response = await fetch(`${serverUrl}/dev/plan`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body,
    });
    if (!response.ok) throw new Error(`It answered ${response.status}.`);
    lastShared = token + body;
  }

  const share = (token: string) =>
    (inTurn = inTurn
      .then(() => post(token))
      .catch((error: unknown) => console.info('The plan did not reach the server.', error)));

  billing.onChange(async () => {
    const token = await secrets.get('sessionToken');
    if (token) await share(token);
  });

  return {
    ...services,
    api: {
      ...api,
      async verify(body) {
        const answer = await api.verify(body);
        await share(answer.token);
        return answer;
      },
      // Catches up after a failed try, and after a reload, at which the fake store forgets its plan.
      chat: (token, ...rest) => share(token).then(() => api.chat(token, ...rest)),
    },
  };
}
