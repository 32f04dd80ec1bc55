import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { Pack } from '../../contract/content/pack';
import { Refusal } from '../rules/errors';
import { mediaOf, parsePack, storedPackName, type ContentKind } from '../rules/pack';
import { instantSchema } from '../rules/time';
import { failedWith } from '../services/apiError';
import type { Core } from './core';
import { bringMedia, readStoredPack } from './packFiles';
import { createSceneChoices } from './sceneChoices';
import { ONLY } from './storage/database';
import type { SaveOutcome } from './storage/writer';

/**
 * What a content pack added to the bundled content, or replaced in it. Here a scene's assets are
 * addresses on the device.
 */
export type AddedContent = { [Kind in ContentKind]: readonly Pack[Kind][number][] };

type Refreshed = SaveOutcome | 'nothingNew';

const NOTHING: AddedContent = {
  quotes: [],
  prompts: [],
  exercises: [],
  patterns: [],
  books: [],
  scenes: [],
};

/** A pack that takes longer than this to read arrives behind Today. */
const START_WAIT_MS = 2000;

const inUseSchema = z.object({
  version: z.number().int(),
  etag: z.nullable(z.string()),
  files: z.array(z.string()),
  updatedAt: instantSchema,
});

export function createContent(core: Core) {
  const { database, activity } = core;
  const { downloads } = core.services;
  const store = createStore(() => NOTHING);
  /** `share` is how much of the media has arrived. */
  const progress = createStore(() => ({ checking: false, share: null as number | null }));
  // Written once all of a pack's files are stored. That one write is the change of packs.
  const inUse = database.single('contentPack', inUseSchema);
  let loading = Promise.resolve(false);
  let refreshing: Promise<Refreshed> | undefined;

  /** Shows the pack in use, and says whether all of it is here. A restored phone has none of it. */
  async function load() {
    const held = inUse.getState().get(ONLY);
    const stored = held && downloads && (await readStoredPack(downloads, held.version));
    if (stored) store.setState(stored.content);
    return !!stored?.whole;
  }

  const loadIfReadable = () =>
    load().catch((error: unknown) => {
      activity.logCrash(error);
      return false;
    });

  async function refresh(): Promise<Refreshed> {
    if (!downloads) throw new Refusal('New content is not set up in this build.');
    progress.setState({ checking: true });
    const delivery = downloads.begin();
    const held = inUse.getState().get(ONLY);
    const intact = (await loading.then(loadIfReadable)) ? held : undefined;
    const offer = await delivery.fetchPack(intact?.etag ?? null);
    if (!offer) return 'nothingNew';
    const pack = parsePack(offer.text);
    const { version } = pack;
    if (version < (held?.version ?? 0) || version === intact?.version) return 'nothingNew';

    try {
      await bringMedia(downloads, delivery, pack, (share) => progress.setState({ share }));
      await delivery.write(storedPackName(version), offer.text);
    } catch (error) {
      // After a lost connection, the next check goes on from the files that did arrive.
      if (!failedWith(error, 'unreachable', 'late')) await downloads.keepOnly(held?.files ?? []);
      throw error;
    }
    const files = [storedPackName(version), ...mediaOf(pack).map((file) => file.storedName)];
    const outcome = await inUse.put({ version, files, etag: offer.etag });
    await load();
    activity.log('content_refreshed');
    if (outcome === 'saved') await downloads.keepOnly(files).catch(activity.logCrash);
    return outcome;
  }

  return {
    ...store,
    progress,
    sceneChoices: createSceneChoices(core),

    /** One at a time: a second call joins the first. */
    refresh: () =>
      (refreshing ??= refresh().finally(() => {
        refreshing = undefined;
        progress.setState({ checking: false, share: null });
      })),

    loadForStart: () =>
      new Promise<unknown>((resolve) => {
        const late = setTimeout(resolve, START_WAIT_MS);
        loading = loadIfReadable().finally(() => clearTimeout(late));
        void loading.then(resolve);
      }),
  };
}

export type Content = ReturnType<typeof createContent>;
