import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Layer, Painting } from './easel';
import { HEIGHT, WIDTH } from './format';

const TOOLKIT = ['toolkit/noise', 'toolkit/paint', 'toolkit/motion', 'toolkit/plants'];
const NOISE_TILE_SIZE = 512;

const readShader = (name: string) =>
  readFileSync(join(__dirname, 'shaders', `${name}.glsl`), 'utf8');

/**
 * Assembles a scene's shaders. Each `uniform sampler2D xLayer` in its file is painted once, in
 * order, by its `vec4 x(vec2 p)`; `vec3 frame(vec2 p)` then moves and combines them.
 */
export function composePainting(id: string, seed: number): Painting {
  const source = [...TOOLKIT, id].map(readShader).join('\n');
  const shaderFor = (expression: string) => `#version 300 es
    precision highp float;
    precision highp int;
    precision highp sampler2D;
    const uint SEED = ${seed}u;
    const float PIXEL = 1. / ${WIDTH}.;
    const float TOP = ${HEIGHT}. * PIXEL;
    ${source}
    in vec2 uv;
    out vec4 result;
    void main() {
      vec2 p = vec2(uv.x - .5, uv.y * TOP);
      result = ${expression};
    }`;

  const size = { width: WIDTH, height: HEIGHT };
  const noiseTile: Layer = {
    uniform: 'noiseTile',
    shader: shaderFor('paintNoiseTile(uv)'),
    width: NOISE_TILE_SIZE,
    height: NOISE_TILE_SIZE,
    tiles: true,
  };
  const stillLayers = [...source.matchAll(/^uniform sampler2D (\w+)Layer;/gm)].map(
    ([, name]): Layer => ({
      ...size,
      uniform: `${name}Layer`,
      shader: shaderFor(`${name}(p)`),
      tiles: false,
    }),
  );
  return {
    ...size,
    layers: [noiseTile, ...stillLayers],
    frameShader: shaderFor('vec4(onPaper(frame(p), p), 1.)'),
  };
}
