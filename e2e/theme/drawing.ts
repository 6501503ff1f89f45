import sharp from 'sharp';

/** Counts the frames in which Skia draws, from now on. */
export async function countDraws(page) {
  await page.evaluate(() => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    window.draws = 0;
    prototype.clear = function (mask) {
      // Skia paints a new picture twice within one frame.
      const next = window.draws + 1;
      setTimeout(() => (window.draws = next));
      clear.call(this, mask);
    };
  });
  return () => page.evaluate(() => window.draws);
}

/** The screen without its text. A median removes stars, which are thinner than a letter. */
export async function shootBackground(page) {
  const style =
    '* { color: transparent !important; text-shadow: none !important }';
  const { data, info } = await sharp(await page.screenshot({ style }))
    .removeAlpha()
    .median(7)
    .raw()
    .toBuffer({ resolveWithObject: true });

  return {
    data,
    colorsIn({ left, top, right, bottom }) {
      const colors = new Set();
      for (let y = Math.ceil(top); y < Math.floor(bottom); y++) {
        for (let x = Math.ceil(left); x < Math.floor(right); x++) {
          const start = (y * info.width + x) * 3;
          colors.add(`#${data.toString('hex', start, start + 3)}`);
        }
      }
      return [...colors];
    },
  };
}

/** The share of channel values that an eye could tell apart. */
export function shareDiffering(one, other) {
  const differs = (value, index) => Math.abs(value - other.data[index]) > 8;
  return one.data.filter(differs).length / one.data.length;
}

/** Each text and icon that is wholly in view in the page's body. */
export const findTexts = page =>
  page.getByRole('main').evaluate(main =>
    [...main.querySelectorAll('[dir=auto]')]
      .map(text => ({
        words: text.textContent,
        color: getComputedStyle(text).color,
        box: text.getBoundingClientRect().toJSON(),
      }))
      .filter(({ box }) => box.bottom <= main.getBoundingClientRect().bottom),
  );
