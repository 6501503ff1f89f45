// Rewrites one large stored file until it is killed.
import Joi from 'joi';
import { openStore } from '@/desktop/storage.service';

const store = openStore({
  dataDir: process.argv[2],
  name: 'shelf',
  version: 2,
  schema: Joi.object(),
  defaults: {},
});

for (let round = 1; ; round += 1) {
  store.update({ label: String(round % 10).repeat(4_000_000), sizes: [round] });
  if (round === 1) {
    console.log('writing');
  }
}
