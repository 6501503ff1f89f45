import {
  BlendMode,
  Skia,
  VertexMode,
  createPicture,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { colord } from 'colord';
import { memoize } from 'es-toolkit';
import type { Ribbon, Scene, Size } from '@/src/types/scene.type';

/** Two triangles for each cell between neighbouring ribs. */
function triangulate(ribCount: number, ribLength: number): number[] {
  const corners = [];
  for (let near = 0; near < (ribCount - 1) * ribLength; near++) {
    const far = near + ribLength;
    if ((near + 1) % ribLength !== 0) {
      corners.push(near, near + 1, far, far, near + 1, far + 1);
    }
  }
  return corners;
}

/**
 * Every scene is made of meshes alone. The one graphics program built for the first
 * picture therefore serves all others, and a change of theme compiles nothing.
 */
function paintScene(canvas: SkCanvas, scene: Scene) {
  const paint = Skia.Paint();
  const channelsOf = memoize((color: string) => colord(color).rgba);

  function paintRibbon(ribs: Ribbon) {
    const dabs = ribs.flat();
    const mesh = Skia.MakeVertices(
      VertexMode.Triangles,
      dabs,
      undefined,
      dabs.map(({ color, opacity }) => {
        const { r, g, b } = channelsOf(color);
        return Float32Array.of(r / 255, g / 255, b / 255, opacity);
      }),
      triangulate(ribs.length, dabs.length / ribs.length),
    );
    canvas.drawVertices(mesh, BlendMode.Dst, paint);
    mesh.dispose();
  }

  scene.forEach(paintRibbon);
  paint.dispose();
}

export const toPicture = (scene: Scene, size: Size) =>
  createPicture(canvas => paintScene(canvas, scene), size);

/** A small scene as a PNG address, which any number of views can show without a canvas. */
export function toImageUri(scene: Scene, { width, height }: Size): string {
  const surface = Skia.Surface.Make(width, height)!;
  paintScene(surface.getCanvas(), scene);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${png}`;
}
