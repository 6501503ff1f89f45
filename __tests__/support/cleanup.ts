const undoes = [];

afterEach(async () => {
  while (undoes.length > 0) {
    await undoes.pop()();
  }
});

/** Runs after the current test, last in first out. */
export const afterTest = undo => undoes.push(undo);

export const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Retries an assertion until it holds. */
export async function eventually(assert, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(10);
    }
  }
}
