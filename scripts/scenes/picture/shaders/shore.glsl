// Slow waves on a beach at sunset, below a headland.

uniform sampler2D skyLayer;
uniform sampler2D headlandLayer;
uniform sampler2D sandLayer;

const float HORIZON = 1.04;
const vec2 SUN = vec2(-.13, 1.115);
const vec3 SUNLIGHT = vec3(1., .66, .32);
const float WAVES_PER_LOOP = 2.;

float cloudCover(vec2 p) {
  float height = p.y - HORIZON;
  vec2 overhead = vec2(p.x * 1.3 + 3., 2.1 + p.x * .12) / (height + .28);
  return fractal(overhead * vec2(1., 1.5), 6) - .12 + .2 * bell(height - .4, .2) -
      .5 * glow(p - SUN, .1);
}

vec4 sky(vec2 p) {
  p.y = HORIZON + abs(p.y - HORIZON);
  vec3 stroke = brush(p, vec2(.06, .014), .08);
  float height = (stroke.y - HORIZON) / (TOP - HORIZON);
  vec3 colour = palette(0xf7a878, 0xeeb5a0, 0x9295b8, 0x3f5688, height + stroke.z * .025);
  float cover = cloudCover(stroke.xy);
  float facing = cover - cloudCover(stroke.xy + normalize(SUN - p) * .02);
  vec3 cloud = palette(0x555582, 0x9c6f90, 0xf29a86, 0xffe0ae,
      .72 + facing * 1.1 - cover * .55 - height * .28);
  colour = mix(colour, cloud, ramp(-.04, .2, cover) * .92);
  colour = lighten(colour,
      SUNLIGHT * (glow((p - SUN) * vec2(.6, 1.), .11) * 1.3 + glow(p - SUN, .05)));
  return vec4(mix(colour, hex(0xfffbe6), ramp(.043, .037, distance(p, SUN))), 1.);
}

void cliff(inout vec4 canvas, vec2 p, float foot, float height, float haze) {
  vec3 stroke = brush(p, vec2(.022, .009), 1.2);
  vec2 face = stroke.xy * vec2(24., 11.) + foot * 300.;
  float relief = fractal(face, 4) - fractal(face - vec2(.3, -.1), 4);
  float crest = foot + height * (1. + fractal(vec2(p.x * 22., p.y * 14.), 4) * .16);
  vec3 rock = palette(0x26283f, 0x453c58, 0x8a5a63, 0xe0966f,
      .22 + relief * .55 + .3 * bell(p.y - crest, .02) - .2 * bell(p.y - foot, .015));
  float waterline = foot + noise(vec2(p.x * 50., 3.5)) * .0015;
  paint(canvas, mix(rock, hex(0xc9909a), haze),
      fill(max(p.y - crest + .002, waterline - p.y)) * ramp(0., .004, height));
  float mirrored = (foot - p.y) * (1.6 + noise(p * vec2(25., 320.)) * .9);
  paint(canvas, hex(0x2b3350),
      step(p.y, waterline) * ramp(height + .0001, 0., mirrored) * .6 * (1. - haze));
}

vec4 headland(vec2 p) {
  vec4 canvas = vec4(0);
  float x = p.x + fractal(p * vec2(25., 48.), 3) * .012;
  cliff(canvas, p, HORIZON, .035 * bell(p.x + .47, .13) + .085 * ramp(-.02, .35, p.x), .78);
  for (float i = 0.; i < 4.; i++) {
    cypress(canvas, p - vec2(.31 + i * .024 + i * i * .003, 1.169 + i * .014),
        .065 + .02 * sin(i * 2.2), hex(0x33344c), hex(0x6c5560));
  }
  cliff(canvas, p, HORIZON - .03,
      .115 * ramp(.17, .25, x) + .09 * ramp(.2, .42, x) + .018 * ramp(.12, .18, x), .14);
  cliff(canvas, p, HORIZON - .045,
      .082 * ramp(.038, .002, abs(x - .105)) + .03 * ramp(.028, .002, abs(x - .055)), .07);
  return canvas;
}

vec4 sand(vec2 p) {
  vec3 stroke = brush(p, vec2(.1, .02), .2);
  float tone = p.y * 1.25 + fractal(turn(.2) * stroke.xy * vec2(3., 16.), 3) * .09 +
      stroke.z * .05 + noise(p * 420.) * .04;
  return vec4(palette(0x57444f, 0x86626a, 0xb58878, 0xc99c80, tone), 1.);
}

vec3 openSea(vec2 p, vec2 ground, float inshore, float chop) {
  vec3 water = palette(0x56648a, 0x305f7e, 0x347886, 0x6a9c9a, inshore * 2.5);
  vec3 mirrored = mix(hex(0xf2b096), hex(0xa9a5bd), ramp(0., .35, inshore));
  return mix(water, mirrored, ramp(-.2, .7, chop) * .5 + .3 * bell(inshore, .03));
}

// `amount` runs from bare water, through a net of threads, to solid white.
float foam(vec4 pattern, float amount) {
  return ramp(-.07, .12, amount * .85 - pattern.z + pattern.x * .3 - .1) * ramp(0., .4, amount);
}

// A wave swells until age 1.5, breaks, runs up the sand until 2.7, and has drained away by 4.
vec3 wave(vec3 colour, vec2 ground, float inshore, float age, float which, float chop) {
  float sunPath = bell(ground.x / ground.y - SUN.x, .28);
  float rolling = .06 + .045 * age + .045 * age * age;
  float front = mix(rolling, .62 - which * .04 - .2 * ramp(2.6, 4.1, age), ramp(1.8, 2.75, age));
  vec4 outline = tile(vec2(ground.x * .17 + which * .4, age * .035 + which * .3));
  float behind = 1. -
      inshore / (front * (1. + outline.y * .13 + outline.w * .075 * ramp(1.2, 2., age)));
  float broken = ramp(1.35, 1.75, age + outline.y * .7), spent = ramp(3.9, 2.6, age);
  float standing = ramp(0., 1.2, age) * ramp(2.4, 1.7, age), wet = ramp(-.003, .003, behind);

  float face = behind / (.02 + .17 * standing);
  vec3 glassy = mix(hex(0x174a62), mix(hex(0x45969a), hex(0xb5c49c), sunPath * .7),
      ramp(.3, 1.1, face) * ramp(.5, 1.4, age));
  colour = mix(colour, glassy * (1. + chop * .3),
      ramp(-.6, .35, face) * ramp(1.08, .92, face) * standing * .85);
  colour = mix(colour, hex(0x7aa6a8),
      wet * ramp(-.1, .3, behind) * ramp(.55, .3, behind) * ramp(1.8, 2.3, age) * spent * .5);
  colour *= 1. - .13 * bell(behind + .006, .02) * broken * spent;

  vec2 afloat = vec2(ground.x * .5, (ground.y - .75 / front) * .75) + which * .5;
  vec4 lace = tile(afloat);
  lace.z = lace.z * .75 + tile(afloat * 2.7).z * .4;
  float trail = (bell(behind, .028) * .6 + .56 * ramp(.6, -.1, behind)) * broken * spent;
  vec3 white = mix(hex(0xe6dce4), hex(0xffe9cf), sunPath);
  colour = mix(colour, white, foam(lace, trail) * wet * .92);

  vec2 tumbling = vec2(ground.x * .7, behind * 1.1 + age * .5) + which * .3;
  float billow = tile(tumbling).w, sunward = billow - tile(tumbling + vec2(0., .012)).w;
  float surf = ramp(-.08, .08, face - 1.15 * (1. - broken) + billow * .3) *
      ramp(1.15, .95, face - billow * .45 - outline.w * .5);
  vec3 churned = mix(hex(0x8a92b2), white * vec3(1.04, 1., .96),
      ramp(-.5, 1., face * .9 + sunward * 1.3 + billow * .4));
  return mix(colour, churned, surf * ramp(0., .25, broken) * ramp(0., .3, standing));
}

vec3 frame(vec2 p) {
  float below = max(HORIZON - p.y, 0.);
  vec3 colour = look(skyLayer,
      p + vec2(swing(1., p.y * 1.5) * .006 * ramp(1.17, 1.5, p.y), 0.)).rgb;
  vec2 ground = vec2(p.x, 1.) / (below + .04);
  float inshore = below / (1. - p.x * .36), sunPath = bell(p.x - SUN.x, .05 + below * .2);
  float chop = drift(vec2(p.x * 1.5, 5.5) * sqrt(ground.y), vec2(.1, -1.1)).x;
  if (below > 0.) {
    vec4 ripple = tile(ground * vec2(.25, 1.3));
    float soaked = ramp(.76, .64, inshore + ripple.y * .04);
    vec3 sheen = palette(0xf6bd98, 0xe2a598, 0xa88c9f, 0x7b7596,
        below * 1.9 - .55 + ripple.x * .16);
    vec3 beach = mix(look(sandLayer, p).rgb * (1. - .25 * ramp(.8, .74, inshore + ripple.y * .04)),
        sheen, soaked * .55);
    float deep = ramp(.52, .3, inshore);
    vec3 surface = mix(beach, openSea(p, ground, inshore, chop), deep);
    float glitter = mix(soaked * (.55 + ripple.x * .6),
        .3 + ramp(.45 - sunPath * .5, .7 - sunPath * .4, chop) * 2.6, deep);
    colour = mix(colour, lighten(surface, SUNLIGHT * sunPath * glitter), ramp(0., .002, below));
  }
  // Starts part of the way in, so that the poster catches a wave as it breaks.
  float arrivals = phase * WAVES_PER_LOOP + .72;
  for (float older = below > 0. && inshore < .78 ? 3. : -1.; older >= 0.; older--) {
    float which = mod(floor(arrivals) - older, WAVES_PER_LOOP);
    colour = wave(colour, ground, inshore, older + fract(arrivals), which, chop);
  }
  colour = lay(colour, look(headlandLayer, p));
  return lighten(colour, SUNLIGHT * glow(p - SUN, .16) * .25);
}
