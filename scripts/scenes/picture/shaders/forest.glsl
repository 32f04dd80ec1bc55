// Morning sun through the mist of a beech wood, over a path between ferns.

uniform sampler2D farWoodLayer;
uniform sampler2D nearWoodLayer;
uniform sampler2D canopyLayer;
uniform sampler2D fernsLayer;

const float HORIZON = .8;
const vec2 SUN = vec2(.13, 1.3);
const vec3 SUNLIGHT = vec3(1., .84, .46);

vec3 mist(vec2 p) {
  return palette(0x356a68, 0x739f84, 0xc6cf92, 0xfbecb8,
      glow((p - SUN + vec2(.03, .14)) * vec2(1., .55), .29));
}

// `near` runs from 0, lost in the mist, to 1.
void beech(inout vec4 canvas, vec2 p, vec2 foot, float radius, float near) {
  vec4 luck = dice(foot * 900.);
  float up = p.y - foot.y, lean = (luck.x - .5) * .1;
  float across = p.x - foot.x - up * lean - sin(up * 4. + luck.y * TAU) * .012 * min(up * 3., 1.);
  float halfWidth = radius * (1. - up * .3 + .9 * exp(-max(up, 0.) / (radius * 1.3)));
  float shape = abs(across) - halfWidth;
  for (float i = 0.; i < floor(near * 2.4); i++) {
    float rise = up - (.3 + near * .35) * (1. + i * .45 + luck.z * .4),
        side = sign(luck.w - .501) * (1. - i * 2.);
    float bough = abs(across - side * (pow(max(rise, 0.), .8) * .42 + sin(rise * 19.) * .005)) -
        radius * max(.36 - rise * .5, .08);
    shape = min(shape, max(bough, -rise));
  }
  // A loop of one turn, since the software renderer runs both sides of an `if`.
  for (int covered = int(shape < .004 && up > -.05); covered > 0; covered--) {
    float around = across / halfWidth,
        bark = fractal(vec2(around * 3.5, up * 16.) + luck.xy * 50., 4);
    float rim = ramp(-.4, 1.15, around * sign(SUN.x - foot.x) + bark * .35) *
        mix(1., .45, ramp(1., 1.5, abs(around)));
    vec3 colour = palette(0x14211e, 0x2f3628, 0x6c5f38, 0xe2c274,
        rim * rim * .8 + bark * .13 + .12);
    colour = mix(colour, mix(hex(0x1c3820), hex(0x7d9a38), rim),
        ramp(radius * 4., 0., up + bark * radius * 3.) * .85);
    paint(canvas, mix(mist(p) * vec3(.9, .95, .97), colour, near),
        fill(shape + bark * radius * .05) * ramp(-.3, 0., up / radius + bark * .4));
  }
}

float offPath(vec2 p) {
  float depth = max(HORIZON - p.y, 0.);
  return abs(p.x - .05 - sin(sqrt(depth) * 9.5) * (.035 + depth * .1)) / (.008 + depth * .3);
}

float sunPatches(vec2 p) {
  float depth = max(HORIZON - p.y, 0.) + .12;
  return ramp(-.15, .45,
      fractal(vec2(p.x * 4., 6.) / depth, 4) + .45 * bell(p.x, .3) - depth * .55);
}

vec4 farWood(vec2 p) {
  vec3 stroke = brush(p, vec2(.035, .009), 0.);
  vec4 canvas = vec4(mist(p), 1.);
  float depth = HORIZON - p.y, sun = sunPatches(stroke.xy);
  vec3 moss = palette(0x10261e, 0x27492a, 0x5f8434, 0xbcc45a, .2 + sun * .65 + stroke.z * .2);
  vec3 earth = palette(0x2a2c24, 0x5a4e36, 0xa98a52, 0xf2d690,
      .2 + sun * (.75 - depth * .5) + stroke.z * .16);
  vec3 ground = mix(earth, moss, ramp(.85, 1.1, offPath(stroke.xy) + stroke.z * .3));
  paint(canvas, ground, ramp(-.04, .22, depth));
  for (float row = 0.; row < 5.; row++) {
    float near = .08 + row * row * .026 + row * .02, count = 18. - row * 3.;
    for (float i = 0.; i < count; i++) {
      vec4 luck = dice(i, row + 20.);
      vec2 foot = vec2((i + luck.x * .8) / count * 1.1 - .55,
          HORIZON - .015 - row * row * .007 - row * .01 - luck.y * .015);
      if (offPath(foot) < 1.7 || (row > 1. && abs(foot.x - SUN.x) < .07)) continue;
      beech(canvas, p, foot, (.004 + row * .003) * (.7 + luck.z * .7), near);
      vec3 shade = mix(mist(p), hex(0x1d4a30), near + .08),
          lit = mix(mist(p), hex(0xb9d05a), near + .25);
      vec2 bough = vec2(foot.x + luck.y * .1 - .05, 1.12 + row * .06 + luck.w * .5);
      if (distance(bough, SUN) > .15) crown(canvas, p, bough, vec2(.09, .04) * (1. + row * .2),
          .01 + row * .003, normalize(SUN - bough), shade, lit);
      if (offPath(foot) > 2.8) crown(canvas, p, foot + vec2(luck.w * .06 - .03, .008),
          vec2(.035, .016) * (1. + row * .3), .007 + row * .0015, vec2(0, 1), shade, lit);
    }
  }
  return canvas;
}

vec4 nearWood(vec2 p) {
  vec4 canvas = vec4(0);
  for (float row = 0.; row < 30.; row++) {
    float root = .6 - row * .009 - row * row * .0005;
    if (row == 4.) beech(canvas, p, vec2(-.19, root + .01), .026, .8);
    if (row == 8.) beech(canvas, p, vec2(.345, root + .015), .043, .93);
    if (row == 12.) beech(canvas, p, vec2(-.385, root + .02), .062, 1.);
    vec4 tuft = vec4(0);
    float sun = sunPatches(vec2(p.x, root)), height = .026 + row * .0052,
        verge = ramp(.85, 1.6, offPath(vec2(p.x, root)));
    vec3 shade = mix(hex(0x37603a), hex(0x0b1e18), ramp(-1., 9., row));
    grass(tuft, vec2(p.x,
        (p.y - root + noise(vec2(p.x * 13., row + .5)) * (.014 + row * .001)) / (.3 + .7 * verge)),
        height, 0., 0., shade, mix(shade * 2., hex(0xdce070), sun));
    tuft *= ramp(0., .15, verge);
    canvas = canvas * (1. - tuft.a) + tuft;
  }
  return canvas;
}

vec4 canopy(vec2 p) {
  vec4 canvas = vec4(0);
  for (float i = 0.; i < 20.; i++) {
    vec4 luck = dice(i, 60.);
    float near = i / 19., x = fract(i * .618) * 1.1 - .55;
    vec2 centre = vec2(x, 1.52 + near * .26 - pow(abs(x - .06), 2.) * 1.5 * luck.x);
    crown(canvas, p, centre, vec2(.14, .05), .018 + near * .026, normalize(SUN - centre),
        mix(hex(0x3c6c38), hex(0x0a221c), sqrt(near)),
        mix(hex(0xdfe27a), hex(0x3c6c34), sqrt(near)));
  }
  return canvas;
}

vec4 ferns(vec2 p) {
  vec4 canvas = vec4(0);
  for (float plant = 0.; plant < (p.y < .7 ? 10. : 0.); plant++) {
    vec4 luck = dice(plant, 70.);
    float near = plant / 9., size = .12 + near * .25;
    vec2 root = vec2((mod(plant, 2.) * 2. - 1.) * (.22 + luck.x * .14 + near * .13),
        .49 - near * .54);
    vec3 shade = mix(hex(0x2c5a2e), hex(0x081c16), near),
        lit = mix(hex(0xd2e070), hex(0x2f6a40), near);
    for (float i = 0.; i < 7.; i++) {
      float fan = (mod(i, 2.) * 2. - 1.) * (.1 + i * .14) + (luck.y - .5) * .3;
      frond(canvas, p - root, TAU / 4. + fan * .7, fan * .3 + sign(fan) * .2,
          vec2(1., .21) * size * (1. - i * .035), 17., 1., shade, lit * (1. - mod(i, 3.) * .12));
    }
  }
  return canvas;
}

vec3 frame(vec2 p) {
  vec2 fromSun = p - SUN;
  vec2 bearing = normalize(fromSun + 1e-5);
  float beams = ramp(-.1, .55,
      drift(bearing * .85, vec2(.07, .04)).y * .55 + tile(bearing * 1.1).y * .8);
  float haze = drift(p * vec2(.5, 1.1), vec2(.14, 0.)).x;
  float shafts = beams * glow(fromSun, .6) * ramp(.3, .8, p.y) * (.8 + haze * .5) *
      ramp(.9, -.4, bearing.y) * ramp(0., .15, length(fromSun));

  float dapple = 1. + drift(p * vec2(1.5, 5.), vec2(.25, 0.)).y * .16 * ramp(.75, .55, p.y);
  vec3 colour = lighten(look(farWoodLayer, p).rgb, SUNLIGHT * shafts * .55);
  colour = mix(colour, mist(p), bell(p.y - .78, .12) * ramp(-.4, .8, haze) * .5);
  colour = lay(colour, look(nearWoodLayer, p)) * dapple;
  colour = lay(colour, swayed(canopyLayer, p, breeze(p * 1.6) * .006));
  colour = lay(colour, swayed(fernsLayer, p, breeze(p * 1.4) * .005 * ramp(.8, .2, p.y)));
  colour = lighten(colour,
      SUNLIGHT * (shafts * .6 + glow(fromSun, .07) * 1.1) + bell(length(fromSun), .04) * 3.);
  for (float coat = 1.; coat < 4.; coat++) {
    vec2 mote = speck(p, .05 + coat * .04, 2., coat);
    colour = lighten(colour, SUNLIGHT * bell(mote.x, .014) * mote.y * (shafts * 3. + .15));
  }
  return colour;
}
