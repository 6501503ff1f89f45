import { jest } from '@jest/globals';
import { followNewest } from '@/src/libs/newest-wins';
import { createThumbnailQueue } from '@/src/libs/thumbnail-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(1000);

function slowComputer() {
  const asked = [];
  const answers = new Map();
  return {
    asked,
    load: wish =>
      new Promise(resolve => {
        asked.push(wish);
        answers.set(wish, resolve);
      }),
    async answer(wish, picture) {
      answers.get(wish)(picture);
      await settle();
    },
  };
}

describe('thumbnails', () => {
  test('load two at a time, from the top', async () => {
    const computer = slowComputer();
    createThumbnailQueue(computer.load).show(['a', 'b', 'c', 'd']);
    expect(computer.asked).toEqual(['a', 'b']);
    await computer.answer('b');
    expect(computer.asked).toEqual(['a', 'b', 'c']);
  });

  test('of rows scrolled past are dropped', async () => {
    const computer = slowComputer();
    const queue = createThumbnailQueue(computer.load);
    queue.show(['a', 'b', 'c', 'd']);
    queue.show(['x']);
    await computer.answer('a');
    await computer.answer('b');
    expect(computer.asked).toEqual(['a', 'b', 'x']);
  });

  test('are not asked for twice', async () => {
    const computer = slowComputer();
    const queue = createThumbnailQueue(computer.load);
    queue.show(['a']);
    await computer.answer('a');
    queue.show([]);
    queue.show(['a']);
    expect(computer.asked).toEqual(['a']);
  });
});

describe('the frame at a handle', () => {
  async function following(wishes) {
    const computer = slowComputer();
    const shown = [];
    const follower = followNewest(computer.load, frame => shown.push(frame));
    for (const wish of wishes) {
      follower.want(wish);
      await settle();
    }
    return { computer, shown, follower };
  }

  test('skips to the newest wish when the computer is slow', async () => {
    const { computer } = await following([0, 1, 2, 3, 4]);
    expect(computer.asked).toEqual([0, 1]);
    await computer.answer(0, 'first');
    expect(computer.asked).toEqual([0, 1, 4]);
  });

  test('is not replaced by a late answer to an older request', async () => {
    const { computer, shown } = await following([0, 1]);
    await computer.answer(1, 'newer');
    await computer.answer(0, 'older');
    expect(shown).toEqual(['newer']);
  });

  test('stays when the next cannot be read, and nothing runs on', async () => {
    const { computer, shown } = await following([0, 1]);
    await computer.answer(0, 'good');
    await computer.answer(1, undefined);
    expect(shown).toEqual(['good']);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is not asked for once it is withdrawn', async () => {
    const { computer, follower } = await following([0, 1, 2]);
    follower.withdraw();
    await computer.answer(0, 'first');
    expect(computer.asked).toEqual([0, 1]);
  });

  test('is asked of a fast computer under ten times a second, ending on the last wish', async () => {
    const shown = [];
    const follower = followNewest(
      async wish => wish,
      frame => shown.push(frame),
    );
    for (let step = 1; step <= 250; step++) {
      follower.want(step);
      await jest.advanceTimersByTimeAsync(8);
    }
    await settle();
    expect(shown.length).toBeLessThan(20);
    expect(shown.at(-1)).toBe(250);
  });
});
