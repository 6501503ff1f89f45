import { newSave } from '@/src/libs/save-ledger';
import { describeTrouble, describeUnderWay } from '@/src/libs/save-summary';

test.each([
  [[], '', ''],
  [['sent'], 'Saving your clip…', ''],
  [['sent', 'saving', 'failed'], 'Saving 2 clips…', '1 save failed'],
  [['unconfirmed'], '', '1 save not confirmed'],
  [
    ['failed', 'unconfirmed', 'failed'],
    '',
    '2 saves failed, 1 save not confirmed',
  ],
])('saves that are %j', (states, underWay, trouble) => {
  const saves = states.map(state => newSave(undefined, 'quick', state));
  expect(describeUnderWay(saves)).toBe(underWay);
  expect(describeTrouble(saves)).toBe(trouble);
});
