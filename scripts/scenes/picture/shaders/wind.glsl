// A high meadow in the wind, above the clouds, with snow blowing off the summit.

uniform sampler2D skyLayer;
uniform sampler2D peaksLayer;
uniform sampler2D ridgesLayer;
uniform sampler2D pineLayer;
uniform sampler2D meadowLayer;
uniform sampler2D tallGrassLayer;

const float HORIZON = 1.;
const float EYE_HEIGHT = .7;
const float FOCAL_LENGTH = 1.5;
const vec3 TO_SUN = vec3(-.95, .27, -.12);
const vec2 SUMMIT = vec2(.08, 1.385);

vec4 sky(vec2 p) {
  vec3 stroke = brush(p, vec2(.12, .025), .2);
  return vec4(palette(0xf9d0ae, 0xb9bdd2, 0x688cba, 0x30548c,
      (stroke.y - 1.03) * 1.35 + p.x * .16 + stroke.z * .03), 1.);
}

float pyramid(vec2 offset, float height, float angle) {
  vec2 q = abs(turn(angle) * offset);
  return height * exp(-mix(max(q.x, q.y), length(q), .35) * 1.55 / height);
}

float terrain(vec2 place, int octaves) {
  float mass = max(pyramid(place - vec2(.22, 4.), 1.78, .6),
      pyramid(place - vec2(-.62, 4.3), 1.32, .9));
  mass = max(mass, max(pyramid(place - vec2(1.05, 3.8), 1.18, .5),
      pyramid(place - vec2(-1.9, 6.5), 1.35, .7)));
  mass = max(mass, pyramid(place - vec2(2.1, 6.4), 1.5, .7));
  float gullies = 0., weight = .2;
  place *= 1.9;
  for (int i = 0; i < octaves; i++) {
    gullies += weight * (abs(noise(place)) - .2);
    place = mat2(1.7, 1.2, -1.2, 1.7) * place + 3.1;
    weight *= .41;
  }
  return mass - gullies;
}

vec3 mountainside(vec3 place) {
  vec2 nudge = vec2(.004, 0.);
  float height = terrain(place.xz, 6), sunlit = 1.;
  vec3 normal = normalize(vec3(height - terrain(place.xz + nudge, 6), nudge.x,
      height - terrain(place.xz + nudge.yx, 6)));
  for (float reach = .03; reach < 1.6; reach *= 1.5) {
    vec3 probe = place + TO_SUN * reach;
    sunlit = min(sunlit, ramp(-.08, .1, (probe.y + .008 - terrain(probe.xz, 4)) / reach));
  }
  sunlit *= ramp(0., .65, dot(normal, TO_SUN));
  float snow = ramp(.56, .66,
      normal.y + place.y * .12 + noise(place.xy * vec2(14., 40.) + place.x * 20.) * .04);
  vec3 shaded = mix(hex(0x45527c), hex(0x7c8fc0), snow) * (.8 + normal.y * .35 - normal.x * .1);
  vec3 colour = mix(shaded,
      mix(hex(0xb88a84), mix(hex(0xf2bcb4), hex(0xffe2c0), ramp(.6, 1.4, place.y)), snow), sunlit);
  return mix(colour, hex(0xb9b6d2),
      clamp((place.z - 3.3) * .16 + ramp(1.1, .3, place.y) * .5, 0., 1.));
}

vec4 viewOfPeaks(vec2 p) {
  vec3 ray = vec3(p.x, p.y - HORIZON, FOCAL_LENGTH) / FOCAL_LENGTH, place;
  float away = abs(p.y - 1.08) < .38 ? 2.2 : 9., clearance = 1.;
  for (int i = 0; i < 120 && away < 7.5 && clearance > .001; i++) {
    place = vec3(0., EYE_HEIGHT, 0.) + ray * away;
    clearance = place.y - terrain(place.xz, 5);
    away += clearance * .45;
  }
  return away < 7.5 ? vec4(mountainside(place), 1.) : vec4(0);
}

vec4 peaks(vec2 p) {
  vec4 sum = vec4(0);
  for (float i = 0.; i < 3.; i++) sum += viewOfPeaks(p + turn(i * TAU / 3.) * vec2(.3 * PIXEL));
  return sum / 3.;
}

vec4 ridges(vec2 p) {
  vec4 canvas = vec4(0);
  for (float i = 0.; i < 3.; i++) {
    float crest = .68 - i * .075 + p.x * (i == 1. ? -.22 : .3) +
        fractal(vec2(p.x * 2.6, i * 4.4 + .5), 3) * .035;
    vec3 wooded = palette(0x8290b8, 0x5c739c, 0x3a5877, 0x2c4960, i / 2.4);
    woodedRidge(canvas, p - vec2(0., crest), .028 + i * .02, i, wooded, hex(0x9aa6c8));
  }
  return canvas;
}

float hillside(float x) {
  return .47 - x * .24 - x * x * .16;
}

// The trunk's centre and radius, from the root (0) to the top (1). Years of wind have bent it.
vec3 trunkAt(float up) {
  return vec3(-.33 + up * up * .15 + sin(up * 7.) * .018, .5 + up * .38,
      mix(.021, .004, pow(up, .7)));
}

vec4 pine(vec2 p) {
  vec4 canvas = vec4(0);
  vec2 gnarled = p + vec2(noise(p * 30.), noise(p * 24. + 9.)) * .005;
  float wood = 1., sunSide = 1.;
  for (float up = 0.; up < .95; up += .1) {
    wood = min(wood, limb(gnarled, trunkAt(up), trunkAt(up + .1)));
    sunSide = min(sunSide, limb(gnarled - vec2(.011, 0.), trunkAt(up), trunkAt(up + .1)));
  }
  paint(canvas, mix(hex(0x2a2630), hex(0xa06c4c),
      ramp(-.004, .012, sunSide + noise(p * vec2(220., 50.)) * .005)), fill(wood));
  for (float i = 0.; i < 8.; i++) {
    vec3 fork = trunkAt(.5 + i * .07);
    float reach = mod(i, 3.) == 1. ? -.05 + i * .006 : .05 + dice(i, 8.).x * (.15 - i * .012);
    vec2 tip = fork.xy + vec2(reach, .012 + reach * .1);
    paint(canvas, hex(0x2f2830), fill(limb(gnarled, fork * vec3(1., 1., .55), vec3(tip, .002))));
    crown(canvas, p, tip + vec2(.005, .014), vec2(.05 + abs(reach) * .25, .02), .008,
        vec2(-.45, .9), hex(0x1a3040), hex(0x7c8058));
  }
  return canvas;
}

vec4 meadow(vec2 p) {
  vec4 canvas = vec4(0);
  float above = p.y - hillside(p.x);
  paint(canvas, mix(hex(0x7d7a48), hex(0x1e2e2c), ramp(0., -.4, above)), fill(above));
  for (float row = 0.; row < 12.; row++) {
    float near = row / 11.,
        sun = ramp(-.6, .5, noise(vec2(p.x * 3.5, row * .7 + .5)) + .45 - near * .7);
    vec2 q = vec2(p.x, above + row * .012 + row * row * .0028 +
        noise(vec2(p.x * 8., row + .5)) * .014);
    grass(canvas, q, .04 + row * .014, .55, .06, mix(hex(0x6c6448), hex(0x18282e), near),
        mix(hex(0x587468), hex(0xffcc8c), sun));
  }
  return canvas;
}

vec4 tallGrass(vec2 p) {
  vec4 canvas = vec4(0);
  grass(canvas, p + vec2(0., .03), .3, .4, .08, hex(0x101e20), hex(0x607050));
  grass(canvas, p + vec2(0., .1), .52, .36, .22, hex(0x0e1a1c), hex(0xc9a868));
  return canvas;
}

vec3 cloudBank(vec3 colour, vec2 p, float level, float scale) {
  vec2 q = p * vec2(.6, .95) * scale + level * 9., travel = vec2(.16, 0.);
  vec4 body = drift(q, travel);
  float sunward = dot((body - drift(q + vec2(-.008, .02), travel)).yw, vec2(1.2, .42));
  float inside = level - p.y + p.x * p.x * .2 + (body.w * .05 + body.y * .055) / scale;
  vec3 cloud = palette(0x8f9bc4, 0xb4b2d2, 0xeccdcb, 0xffe9d2,
      .92 + sunward * .36 - inside * 5.5 * scale);
  return mix(colour, cloud, ramp(-.003, .016, inside));
}

vec3 frame(vec2 p) {
  vec2 slanted = turn(.2) * p;
  float cirrus = drift(slanted * vec2(.25, 1.7), vec2(.1, 0.)).x;
  vec3 colour = mix(look(skyLayer, p).rgb, hex(0xf8e6dc), ramp(0., .9, cirrus) * .6);
  colour = lay(colour, look(peaksLayer, p));

  vec2 lee = p - SUMMIT;
  float flurry = tile(vec2(p.x * 1.1 - phase, slanted.y * 2.6)).x,
      spread = .008 + max(lee.x, 0.) * .17;
  float plume = bell(lee.y + .015 + lee.x * .06 + flurry * spread, spread) *
      ramp(-.005, .03, lee.x) * ramp(.55, 0., lee.x);
  colour = mix(colour, hex(0xffe8d8), plume * ramp(-.8, .3, flurry) * .9);

  for (float bank = 0.; bank < (abs(p.y - .75) < .36 ? 3. : 0.); bank++) {
    colour = cloudBank(colour, p, .95 - bank * .07, 1.7 - bank * .35);
  }
  colour = lay(colour, look(ridgesLayer, p));
  colour = mix(colour, hex(0xdcd6e0),
      bell(p.y - .62, .14) * ramp(-.1, .8, drift(p * vec2(.5, 1.9), vec2(.3, 0.)).x) * .8);

  float gust = tile(vec2(p.x * .33 - phase, p.y * .4)).y,
      bend = gust + breeze(p * 2.).x * .3 + swing(11., -p.x * 3.) * .09;
  colour = lay(colour,
      swayed(pineLayer, p, vec2(bend * .024, swing(7., p.x * 4.) * .012 * ramp(-.3, 0., p.x)) *
      max(p.y - .55, 0.) * vec2(1., .5)));
  vec4 turf = swayed(meadowLayer, p,
      vec2(1., -.35) * bend * (.005 + .03 * max(hillside(p.x) - p.y, 0.)));
  colour = lay(colour, turf * vec4(vec3(1. + gust * .22), 1.));
  return lay(colour, swayed(tallGrassLayer, p, vec2(1., -.4) * bend * p.y * min(p.y, .5) * .32));
}
