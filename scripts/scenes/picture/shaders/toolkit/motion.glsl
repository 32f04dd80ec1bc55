// Motion that returns to its start. Counts of cycles must be whole numbers, or the seam shows.

// Runs from 0 to 1 over the loop.
uniform float phase;

float swing(float cycles, float offset) {
  return sin(TAU * (cycles * phase + offset));
}

// Noise that travels for ever: each of two copies jumps back while it is faded out.
vec4 drift(vec2 p, vec2 travel) {
  vec2 age = fract(phase + (p.x + p.y) * .4 + vec2(0., .5));
  vec2 weight = normalize(1. - cos(age * TAU));
  return tile(p - travel * age.x) * weight.x + tile(p - travel * age.y + .43) * weight.y;
}

// How far a breeze has moved the foliage at this point, from about -1 to 1.
vec2 breeze(vec2 p) {
  return vec2(
    swing(2., p.y * .5 - p.x * .9) * .7 + swing(3., p.y * 1.9 - p.x * 2.7) * .35,
    swing(3., p.x * 1.7 + p.y * .6) * .35
  );
}

// A layer pushed aside, but held at the picture's sides, beyond which nothing is painted.
vec4 swayed(sampler2D layer, vec2 p, vec2 push) {
  return look(layer, p - push * (1. - pow(abs(p.x) * 2., 6.)));
}

// One wandering speck in each cell of a grid: its distance in cells (x), and its pulse (y).
vec2 speck(vec2 p, float spacing, float pulses, float coat) {
  Dab mark = dab(p, vec2(spacing), coat, coat);
  vec2 wander = vec2(swing(1., mark.luck.z),
      swing(1., mark.luck.w) * .7 + swing(2., mark.luck.x) * .3);
  return vec2(length(mark.local - wander * .5) * .38, .5 + .5 * swing(pulses, mark.luck.y * 7.));
}
