import Joi from 'joi';
import type { Master } from '@/desktop/obs/mixer.type';
import { openStore } from '@/desktop/storage.service';

const ids = Joi.array().items(Joi.string());

export type MixerMemory = ReturnType<typeof openMixerMemory>;

/** The sources that were live when each master switch was last turned off. */
export const openMixerMemory = (dataDir: string) =>
  openStore<Record<Master, string[]>>({
    dataDir,
    name: 'mixer',
    version: 1,
    schema: Joi.object({ mic: ids, system: ids }),
    defaults: { mic: [], system: [] },
  });
