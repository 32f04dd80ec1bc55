// Seeded randomness. Noises are centred on 0 and stay within about -1 to 1.

const float TAU = 6.2831853;

uniform sampler2D noiseTile;

mat2 turn(float angle) {
  float c = cos(angle), s = sin(angle);
  return mat2(c, -s, s, c);
}

// Four numbers from 0 to 1 for the grid cell that holds the point.
vec4 dice(vec2 point) {
  uvec2 cell = uvec2(ivec2(floor(point)) + 40000);
  uint bits = cell.x * 0x6f4b92d5u ^ (cell.y + SEED * 977u) * 0xb5297a4du;
  bits = (bits ^ bits >> 15) * 0x4d35c7e9u;
  bits = (bits ^ bits >> 14) * 0xa13fc965u;
  bits ^= bits >> 16;
  return vec4(ivec4(uvec4(bits, bits >> 8, bits >> 16, bits >> 24) & 255u)) / 255.;
}

vec4 dice(float a, float b) {
  return dice(vec2(a, b));
}

float tilingNoise(vec2 p, float period, float salt) {
  vec2 f = fract(p), ease = f * f * (3. - 2. * f);
  vec4 cells = mod(floor(p).xyxy + vec4(.5, .5, 1.5, 1.5), period) + salt;
  float low = mix(dot(dice(cells.xy).xy - .5, f), dot(dice(cells.zy).xy - .5, f - vec2(1, 0)),
      ease.x);
  float high = mix(dot(dice(cells.xw).xy - .5, f - vec2(0, 1)), dot(dice(cells.zw).xy - .5, f - 1.),
      ease.x);
  return 3.6 * mix(low, high, ease.y);
}

float noise(vec2 p) {
  return tilingNoise(p, 4096., 0.);
}

float fractal(vec2 p, int octaves) {
  float sum = 0., weight = .7;
  for (int i = 0; i < octaves; i++) {
    sum += weight * noise(p);
    p = mat2(1.7, 1.1, -1.1, 1.7) * p + 7.3;
    weight *= .5;
  }
  return sum;
}

struct Pebble {
  vec2 fromCentre;
  float toEdge;
  vec4 luck;
};

// Splits the plane into irregular cells: stones, coals, the holes in foam.
Pebble pebble(vec2 p, float period) {
  Pebble found;
  float nearest = 9., second = 9.;
  for (int i = 0; i < 9; i++) {
    vec2 cell = floor(p) + vec2(i % 3 - 1, i / 3 - 1);
    vec4 luck = dice(mod(cell + .5, period));
    vec2 offset = p - cell - luck.xy * .9;
    float reach = length(offset);
    second = min(second, max(reach, nearest));
    if (reach < nearest) found = Pebble(offset, 0., luck);
    nearest = min(nearest, reach);
  }
  found.toEdge = second - nearest;
  return found;
}

// Frames read their noise from this tile, far more cheaply than computing it.
// x is cloudy, y is smooth, z is a net (0 on its threads) and w is billowing.
vec4 paintNoiseTile(vec2 p) {
  vec4 sum = vec4(0);
  for (float octave = 0.; octave < 6.; octave++) {
    float period = 4. * exp2(octave), weight = .7 * pow(.55, octave);
    vec2 q = p * period + octave * .37;
    sum.x += weight * tilingNoise(q, period, 300. * octave);
    sum.y += weight * tilingNoise(q, period, 2000. + 300. * octave) * step(octave, 1.);
    sum.w += weight * (2. * abs(tilingNoise(q, period, 4000. + 300. * octave)) - .52);
  }
  sum.z = pebble(p * 14. + sum.xw * 1.1, 14.).toEdge;
  return sum;
}

vec4 tile(vec2 p) {
  return textureLod(noiseTile, p, 0.);
}
