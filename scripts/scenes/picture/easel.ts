// Runs inside the browser, so it can import nothing.

export interface Layer {
  /** The sampler through which later shaders read this layer. */
  uniform: string;
  shader: string;
  width: number;
  height: number;
  tiles: boolean;
}

export interface Painting {
  width: number;
  height: number;
  layers: Layer[];
  frameShader: string;
}

const COVERING_TRIANGLE = `#version 300 es
out vec2 uv;
void main() {
  uv = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.;
  gl_Position = vec4(uv * 2. - 1., 0., 1.);
}`;

function activateShader(gl: WebGL2RenderingContext, fragmentSource: string, painted: Layer[]) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, COVERING_TRIANGLE],
    [gl.FRAGMENT_SHADER, fragmentSource],
  ] as const) {
    const shader = gl.createShader(type);
    if (!shader) throw new Error('The WebGL context was lost.');
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
      throw new Error(`A shader did not compile: ${gl.getShaderInfoLog(shader)}`);
    }
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`A shader did not link: ${gl.getProgramInfoLog(program)}`);
  }
  gl.useProgram(program);
  painted.forEach(({ uniform }, unit) =>
    gl.uniform1i(gl.getUniformLocation(program, uniform), unit),
  );
  return program;
}

function draw(gl: WebGL2RenderingContext, width: number, height: number) {
  gl.viewport(0, 0, width, height);
  gl.drawArrays(gl.TRIANGLES, 0, 3);
  const error = gl.getError();
  if (error !== gl.NO_ERROR) throw new Error(`Drawing failed with WebGL error ${error}.`);
}

function paintLayer(gl: WebGL2RenderingContext, layer: Layer, painted: Layer[]) {
  const texture = gl.createTexture();
  const wrap = layer.tiles ? gl.REPEAT : gl.MIRRORED_REPEAT;
  gl.activeTexture(gl.TEXTURE0 + painted.length);
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA32F, layer.width, layer.height);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, wrap);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, wrap);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  activateShader(gl, layer.shader, painted);
  draw(gl, layer.width, layer.height);
}

/** Paints the still layers once. The result paints the frame at a phase, as a PNG data URL. */
export function setUpEasel({ width, height, layers, frameShader }: Painting) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const gl = canvas.getContext('webgl2', { alpha: false, antialias: false, depth: false });
  if (!gl?.getExtension('EXT_color_buffer_float') || !gl.getExtension('OES_texture_float_linear')) {
    throw new Error('This Chromium lacks WebGL 2 with float textures.');
  }
  gl.bindFramebuffer(gl.FRAMEBUFFER, gl.createFramebuffer());
  layers.forEach((layer, index) => paintLayer(gl, layer, layers.slice(0, index)));
  gl.bindFramebuffer(gl.FRAMEBUFFER, null);

  const phaseUniform = gl.getUniformLocation(activateShader(gl, frameShader, layers), 'phase');
  return (phase: number) => {
    gl.uniform1f(phaseUniform, phase);
    draw(gl, width, height);
    return canvas.toDataURL('image/png');
  };
}
