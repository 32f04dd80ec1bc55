// A log fire under a stone arch, with a jug warming beside it.

uniform sampler2D roomLayer;
uniform sampler2D logsLayer;
uniform sampler2D heatLayer;
uniform sampler2D potteryLayer;

const vec2 FIRE = vec2(0., .63);
const vec3 FIRELIGHT = vec3(1., .5, .19);
const float FLOOR = .5;
const float ARCH_SPRING = 1.;
const float ARCH_RADIUS = .335;
const float MANTEL = 1.5;
const float EYE_LEVEL = 1.05;

// Warm light from the fire and a little cool light from the room. z points at the viewer.
vec3 firelit(vec3 surface, vec3 place, vec3 normal) {
  vec3 toFire = vec3(0., .76, .12) - place;
  float facing = max(dot(normalize(normal), normalize(toFire)) * .85 + .15, 0.);
  return 1. - exp(-surface *
      (FIRELIGHT * (facing + .06) * 3.4 / (1. + dot(toFire, toFire) * 7.) + vec3(.17, .165, .21)));
}

// One worn block of masonry. `frame` turns its own axes into the picture's.
vec3 block(vec2 local, vec2 halfSize, mat2 frame, vec3 tint, vec3 place, vec3 normal) {
  vec2 p = place.xy, inset = halfSize - abs(local) + fractal(p * 32., 3) * .005;
  float bevel = min(halfSize.y * .5, .022);
  vec2 rounding = max(1. - inset / bevel, 0.);
  vec3 stroke = brush(p, vec2(.034, .014), .5);
  vec2 pitting = vec2(fractal(stroke.xy * 26., 4), fractal(stroke.xy * 26. + 40., 4));
  vec3 surface = tint * (1. + stroke.z * .18 + fractal(p * 11., 3) * .2) *
      mix(.28, 1., ramp(1., .78, length(rounding)));
  return firelit(surface, place,
      normal + vec3((rounding * sign(local)) * frame * .9 + pitting * .17, 0.));
}

vec3 coursed(vec2 onSurface, vec2 size, vec3 tint, vec3 place, vec3 normal) {
  vec2 grid = onSurface / size;
  grid.x += floor(grid.y) * .5 + dice(grid.y, 3.).x * .3;
  vec4 luck = dice(grid);
  return block((fract(grid) - .5) * size, size * .5, mat2(1.),
      tint * (.72 + .4 * luck.x + luck.y * vec3(0., .08, .12)), place, normal);
}

vec3 flagstones(vec2 p) {
  float away = (EYE_LEVEL - FLOOR) / max(EYE_LEVEL - p.y, .1);
  return coursed(vec2(p.x * away, (away - 1.) * .8), vec2(.23, .1), hex(0x8c8078),
      vec3(p, (1. - away) * 1.2), vec3(0., 1.5, .2));
}

vec3 firebox(vec2 p, float opening) {
  float away = min(ARCH_RADIUS / max(abs(p.x), .01), 1.38), onSide = step(away, 1.379);
  float height = EYE_LEVEL + (p.y - EYE_LEVEL) * away;
  vec3 normal = mix(vec3(0., 0., 1.), vec3(-sign(p.x), 0., .5), onSide);
  vec3 bricks = coursed(vec2(mix(p.x * away, away * .7, onSide), height), vec2(.15, .058),
      hex(0x9c6c54), vec3(p, (1. - away) * .3), normal);
  float soot = ramp(.55, 1.25, p.y + bell(p.x, .2) * .38 + fractal(p * vec2(9., 3.), 4) * .12);
  vec3 colour = mix(bricks * (1. - soot * .86), flagstones(p), fill(height - FLOOR));
  return colour * (1. - .55 * bell(height - FLOOR, .04)) * (1. - .6 * bell(opening, .022));
}

void books(inout vec4 canvas, vec2 q) {
  for (float i = 0.; i < 5.; i++) {
    vec4 luck = dice(i, 30.);
    float leaning = step(4., i);
    vec2 halfSize = vec2(.0155, .05 + luck.x * .018);
    vec2 local = turn(leaning * .3) * (q - vec2((i + leaning * .9) * .033, 0.)) -
        vec2(0., halfSize.y);
    vec3 leather = palette(0x54231a, 0x2e3420, 0x5c3c1e, 0x2c2a30, fract(i * .37)) *
        (1. + noise(q * 90.) * .12);
    vec3 spine = mix(leather, hex(0x8a6230),
        fill(abs(abs(abs(local.y) - halfSize.y * .6) - .004) - .001));
    paint(canvas, spine * (.4 + .6 * bell(local.x - .003, .014)), fill(box(local, halfSize)));
  }
}

vec4 room(vec2 p) {
  vec2 q = p - vec2(0., ARCH_SPRING);
  float opening = length(vec2(q.x, max(q.y, 0.))) - ARCH_RADIUS;
  vec3 wall = coursed(p - vec2(0., FLOOR), vec2(.21, .098), hex(0x9a8c80), vec3(p, 0.),
      vec3(0, 0, 1));
  vec4 canvas = vec4(wall * ramp(.06, .2, opening), 1.);

  float bearing = atan(q.x, max(q.y, 1e-5));
  float course = bearing * 18. / TAU - sign(q.x) * min(q.y, 0.) * 6.;
  vec2 halfSize = vec2(q.y > 0. ? (ARCH_RADIUS + opening) * TAU / 36. : 1. / 12.,
      .056 + .012 * dice(course + .5, 1.).y);
  vec2 local = vec2((course - round(course)) * 2. * halfSize.x, opening - halfSize.y + .004);
  vec3 tint = hex(0xd8c6b0) * (.75 + .35 * dice(course + .5, 1.).x);
  paint(canvas, block(local, halfSize, turn(-bearing), tint, vec3(p, 0.), vec3(0, 0, 1)),
      fill(local.y - halfSize.y));
  paint(canvas, firebox(p, opening), fill(opening + fractal(p * 30., 2) * .003));
  paint(canvas, flagstones(p) *
      mix(.45, 1., ramp(.12, -.1, abs(p.x) - ARCH_RADIUS - (FLOOR - p.y) * .7)), fill(p.y - FLOOR));

  vec3 oak = hex(0x8a5c3c) *
      (1. + .5 * fractal(vec2(p.x * 3., p.y * 110. + noise(p * 7.) * 2.), 4));
  canvas.rgb *= 1. - .2 * step(MANTEL, p.y) - .3 * bell(p.y - MANTEL, .07);
  vec3 beam = firelit(oak, vec3(p, 0.), vec3(0., -.3 - 2. * ramp(-.018, -.028, p.y - MANTEL), 1.));
  paint(canvas, beam, fill(abs(p.y - MANTEL + noise(p * 9.) * .002) - .045));
  books(canvas, p - vec2(-.36, MANTEL + .044));
  return canvas;
}

// The woodpile twice over: as charred wood, and as how hot each part of it is.
struct Fuel {
  vec4 wood;
  vec4 heat;
};

void addLog(inout Fuel fuel, vec2 p, vec2 centre, float angle, vec2 halfSize, float inFront) {
  vec2 q = turn(angle) * (p - centre);
  float around = clamp(q.y / (halfSize.y *
      (1. + fractal(q * vec2(16., 9.) + angle * 30., 3) * .16)), -1.2, 1.2);
  float bulge = sqrt(max(1. - around * around, 0.)), along = q.x + bulge * halfSize.y * .5;
  float cover = fill(max((abs(around) - 1.) * halfSize.y, abs(along) - halfSize.x));
  vec2 bark = vec2(along * 19., asin(clamp(around, -1., 1.)) * 2.6) + angle * 17.;
  Pebble scale = pebble(bark + fractal(p * 70., 2) * .16, 999.);
  float upward = around * sign(cos(angle)), grain = fractal(bark * vec2(1., 4.), 3);
  vec3 charred = palette(0x0e0807, 0x2a1812, 0x5c3320, 0xc4692c,
      .12 + scale.luck.z * .14 + grain * .2 + ramp(.35, 1.1, upward) * .55 + abs(p.x) * .7);
  float burning = ramp(-.1, .9, bell(p.x, .17) * .75 - upward * .25 + noise(p * 15.) * .6 - .15);
  paint(fuel.wood, charred * (.5 + .5 * ramp(0., .2, scale.toEdge)), cover);
  paint(fuel.heat, vec3(burning *
      (ramp(.2, -.04, scale.toEdge) * (.55 + grain) + ramp(-.3, -1.1, upward) * .6 + .05),
      inFront * ramp(1.35, .4, abs(upward) + noise(p * vec2(38., 12.)) * .5), 0.), cover);

  vec2 cut = (q - vec2(halfSize.x, 0.)) / (halfSize.y * vec2(.56, 1.));
  float radius = length(cut) + noise(cut * 2. + angle) * .06,
      onCut = fill((radius - 1.) * halfSize.y);
  float splits = bell(noise(normalize(cut) * 1.3 + angle * 9.), .08) * radius;
  paint(fuel.wood, mix(hex(0x1c0e09), hex(0x6c3a1e), ramp(1., .7, radius) *
      (.6 + cut.y * .2 + .06 * sin(radius * 26.) + noise(p * 130.) * .2) * (1. - splits)), onCut);
  paint(fuel.heat, vec3(0., inFront, 0.), onCut);
}

Fuel woodpile(vec2 p) {
  Fuel fuel = Fuel(vec4(0), vec4(0));
  vec2 coalsPerUnit = vec2(38., 62.);
  Pebble coal = pebble(p * coalsPerUnit + noise(p * 90.) * .15, 999.);
  float fromMiddle = length((p - coal.fromCentre / coalsPerUnit - vec2(0., .59)) / vec2(.27, .068));
  float bed = step(fromMiddle + coal.luck.w * .3, 1.15), lump = ramp(0., .4, coal.toEdge);
  paint(fuel.wood, hex(0x1c100c), ramp(.03, -.02, oval(p - vec2(0., .58), vec2(.29, .07))) * .85);
  paint(fuel.wood, hex(0x38241c) * (.6 + coal.fromCentre.y * .8), bed);
  paint(fuel.heat, vec3(ramp(1.25, .3, fromMiddle) * mix(.85, coal.luck.z * coal.luck.z * .7, lump),
      0., 0.), bed);
  addLog(fuel, p, vec2(-.02, .655), .1, vec2(.17, .034), .62);
  addLog(fuel, p, vec2(-.105, .69), 3.14 + .66, vec2(.145, .036), .9);
  addLog(fuel, p, vec2(.105, .7), -.72, vec2(.155, .038), .94);
  addLog(fuel, p, vec2(-.01, .6), -.1, vec2(.165, .039), 1.);
  return fuel;
}

vec4 logs(vec2 p) {
  return woodpile(p).wood;
}

// x is heat, and y is how much the wood hides the flames.
vec4 heat(vec2 p) {
  return woodpile(p).heat;
}

void vessel(inout vec4 canvas, vec2 q, float halfWidth, float height, float fireSide) {
  float around = clamp(q.x / halfWidth, -1., 1.), bulge = sqrt(1. - around * around);
  float up = (q.y + bulge * halfWidth * .3) / height;
  float light = .1 + ramp(-.5, 1.2, around * fireSide) * (.4 + .3 * ramp(.1, .6, up)) +
      ramp(.75, 1.05, around * fireSide) * .25;
  vec3 clay = palette(0x160d0c, 0x552616, 0xb0562a, 0xffb468,
      light + brush(q, vec2(.03, .01), 0.).z * .05);
  float bands = max(fill(abs(abs(up - .5) - .075) * height - .0016),
      fill(abs(up - .5 + sin(asin(around) * 13.) * .028) * height - .0024));
  paint(canvas, hex(0x080506),
      ramp(.03, -.03, oval(turn(.45 * fireSide) * q + vec2(.07 * fireSide, 0.),
      vec2(.05 + height * .4, .04))) * .7 * (1. - canvas.a));
  paint(canvas, clay * (1. - bands * .6),
      fill(max(abs(q.x) - halfWidth, max(-up * height, q.y - height))));
  float mouth = oval(q - vec2(0., height), vec2(1., .24) * halfWidth);
  paint(canvas, mix(hex(0xa85a2e), hex(0x140a08), fill(mouth + .0016)), fill(mouth));
}

vec4 pottery(vec2 p) {
  vec4 canvas = vec4(0);
  vec2 jug = p - vec2(.31, .365), cup = p - vec2(.185, .35);
  float handle = abs(oval(jug - vec2(.045, .17), vec2(.046, .05))) - .006;
  paint(canvas, mix(hex(0x24120d), hex(0x5a2a16), ramp(0., -.006, handle)), fill(handle));
  vessel(canvas, jug, .02 + .056 * bell(jug.y - .1, jug.y > .1 ? .06 : .088) +
      .017 * ramp(.19, .25, jug.y), .24, -1.);
  vessel(canvas, cup, .015 + .027 * ramp(-.03, .05, cup.y), .055, -1.);
  return canvas;
}

vec3 incandescence(float heat) {
  return vec3(3.6 * heat, 1.5 * heat * heat + .25 * heat, .34 * heat * heat * heat);
}

float flames(vec2 p) {
  vec2 q = p - FIRE;
  float sum = 0., tongues = box(q - vec2(0., .3), vec2(.33, .38)) < 0. ? 7. : 0.;
  for (float i = 0.; i < tongues; i++) {
    float root = (i - 3.) * .052;
    float height = (.22 + .32 * bell(root, .125)) *
        (1. + .1 * swing(5. + i, i * .37) + .06 * swing(17. - i, i * .61));
    float up = max(q.y + .02, 0.) / height;
    vec4 draught = tile(vec2(q.x * .9 + i * .29, q.y * 1.05 - phase * (4. + mod(i, 2.))));
    vec4 licks = tile(vec2(q.x * 3.4 + draught.y * .34 + i * .41,
        q.y * 1.45 - phase * (6. + mod(i, 3.))));
    float across = q.x - root * (1. - .35 * up) + draught.y * .11 * up * (height + .5);
    float body = 1. - up * .95 - across * across / .0042 - abs(across) * up * 9. +
        (licks.y * .4 + licks.x * .6) * (.55 + .5 * min(up, 1.));
    sum += (ramp(-.04, .12, body) * .24 + bell(body - .16, .09) * .1 + ramp(0., 1.2, body) * .6) *
        ramp(-.035, .04, q.y + licks.y * .02) * ramp(1.15, .8, up);
  }
  return sum;
}

float sparks(vec2 p) {
  float sum = 0.;
  for (float i = 0.; i < (box(p - vec2(0., 1.02), vec2(.3)) < 0. ? 14. : 0.); i++) {
    float time = phase * 4. + i * .618, age = fract(time);
    vec4 luck = dice(i, mod(time, 4.));
    vec2 place = FIRE + vec2((luck.x - .5) * (.2 + age * .2) +
        sin(age * 7. + luck.y * TAU) * .03 * age, .12 + age * (.34 + .2 * luck.z));
    sum += bell(length((p - place) * vec2(1., .45)), .0013 + .0014 * luck.w) * ramp(0., .1, age) *
        ramp(1., .6, age);
  }
  return sum;
}

vec3 frame(vec2 p) {
  float flicker = 1. + .035 * swing(7., p.x * .5) + .025 * swing(19., .3 - p.x * .7) +
      .015 * swing(41., p.y * .4);
  vec3 colour = lay(look(roomLayer, p).rgb, look(logsLayer, p)) * flicker;
  vec4 fuel = look(heatLayer, p);
  float breathing = 1. + drift(p * 2.2, vec2(.5, 1.2)).y * .8;
  colour = lighten(colour,
      incandescence(fuel.x * breathing * .8 + flames(p) * (1. - fuel.y) + sparks(p)));
  colour = lighten(colour, FIRELIGHT * bell(length((p - FIRE - vec2(0., .16)) * vec2(1., .8)),
      .23) * .5 * flicker * (1. - fuel.y * .7));
  colour = lay(colour, look(potteryLayer, p) * vec4(vec3(flicker), 1.));
  return colour * (1. - .4 * ramp(.45, 1.1, distance(p, vec2(0., .88))));
}
