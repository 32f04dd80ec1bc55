// Shapes, colour and brushwork. The picture spans x from -0.5 to 0.5 and y from 0 up to TOP.
// Shapes are signed distances, negative inside. Layers hold premultiplied colour.

vec3 hex(int rgb) {
  return vec3(rgb >> 16, rgb >> 8 & 255, rgb & 255) / 255.;
}

// A smoothstep that may also run downhill.
float ramp(float zeroAt, float oneAt, float x) {
  return smoothstep(0., 1., (x - zeroAt) / (oneAt - zeroAt));
}

float bell(float x, float width) {
  return exp(-x * x / (width * width));
}

float glow(vec2 offset, float radius) {
  return 1. / (1. + dot(offset, offset) / (radius * radius));
}

vec3 palette(int first, int second, int third, int fourth, float t) {
  vec3 steps = clamp(t * 3. - vec3(0, 1, 2), 0., 1.);
  return mix(mix(mix(hex(first), hex(second), steps.x), hex(third), steps.y), hex(fourth), steps.z);
}

vec3 lighten(vec3 colour, vec3 light) {
  return 1. - (1. - colour) * exp(-light);
}

float fill(float shape) {
  return ramp(PIXEL, -PIXEL, shape);
}

float box(vec2 offset, vec2 halfSize) {
  vec2 beyond = abs(offset) - halfSize;
  return max(beyond.x, beyond.y);
}

float oval(vec2 offset, vec2 radii) {
  return (length(offset / radii) - 1.) * min(radii.x, radii.y);
}

// A tapering line. Each end is x, y and radius.
float limb(vec2 p, vec3 from, vec3 to) {
  vec2 span = to.xy - from.xy;
  vec3 nearest = mix(from, to, clamp(dot(p - from.xy, span) / dot(span, span), 0., 1.));
  return distance(p, nearest.xy) - nearest.z;
}

void paint(inout vec4 canvas, vec3 colour, float cover) {
  canvas = mix(canvas, vec4(colour, 1.), clamp(cover, 0., 1.));
}

vec4 look(sampler2D layer, vec2 p) {
  return textureLod(layer, vec2(p.x + .5, p.y / TOP), 0.);
}

vec3 lay(vec3 colour, vec4 layer) {
  return colour * (1. - layer.a) + layer.rgb;
}

struct Dab {
  vec2 centre;
  vec2 local;
  vec4 luck;
};

// One mark in each cell of a shifted grid, with `local` from -1 to 1 across it.
// Painting many coats hides the grid, and no coat has to search its neighbours.
Dab dab(vec2 p, vec2 size, float angle, float coat) {
  mat2 frame = turn(angle);
  vec2 grid = frame * p / size + dice(coat, 91.).xy * 37.;
  vec4 luck = dice(floor(grid) + floor(coat) * 53.);
  vec2 offset = fract(grid) - .5 - (luck.xy - .5) * .24;
  return Dab(p - offset * size * frame, offset / .38, luck);
}

// Where the brush was loaded for the stroke over this point (xy), and that stroke's tone (z).
vec3 brush(vec2 p, vec2 size, float angle) {
  vec3 stroke = vec3(p, 0.);
  for (float coat = 0.; coat < 7.; coat++) {
    Dab mark = dab(p, size * (1.4 - coat * .1), angle + sin(coat * 2.4) * .16, coat);
    float bristles = noise(mark.local * vec2(.6, 3.5) + mark.luck.xy * 90.);
    float cover = ramp(1., .7, length(mark.local) + bristles * .2);
    stroke = mix(stroke, vec3(mix(p, mark.centre, .75), mark.luck.z - .5 + bristles * .3),
        cover * .9);
  }
  return stroke;
}

// The tooth of the paper also keeps dark gradients from banding once encoded.
vec3 onPaper(vec3 colour, vec2 p) {
  return colour + (dice(turn(.5) * p / PIXEL * .6).x - .5) * .016;
}
