// Rain on a lake at dusk, with a lamp burning in a small round temple.

uniform sampler2D hillsLayer;
uniform sampler2D islandLayer;
uniform sampler2D mirrorLayer;
uniform sampler2D liliesLayer;
uniform sampler2D willowLayer;

const float WATERLINE = .8;
const vec2 TEMPLE = vec2(.1, .822);
const vec2 LAMP = TEMPLE + vec2(0., .075);
const vec3 LAMPLIGHT = vec3(1., .62, .24);
const vec3 MIST = vec3(.55, .66, .68);

vec4 hills(vec2 p) {
  vec3 stroke = brush(p, vec2(.11, .035), .15);
  float clouds = fractal(stroke.xy * vec2(2.2, 5.), 5);
  vec4 canvas = vec4(palette(0xb5c4be, 0x8aa3a8, 0x557484, 0x2c4356,
      (p.y - 1.1) * 1.35 + clouds * .24), 1.);
  for (float i = 0.; i < 4.; i++) {
    float crest = 1.22 - i * .125 + fractal(vec2(p.x * 1.9, i * 3.3 + .5), 3) * .05 +
        p.x * cos(i * 3.1) * (.26 - i * .05);
    vec3 wooded = palette(0x718e98, 0x577b86, 0x3f6770, 0x2b5259, i / 3.);
    woodedRidge(canvas, p - vec2(0., crest), .025 + i * .024, i, wooded, MIST);
  }
  return vec4(canvas.rgb * (1. + stroke.z * .035), 1.);
}

void temple(inout vec4 canvas, vec2 q) {
  float weathering = fractal(q * vec2(120., 40.), 3);
  vec3 stone = mix(hex(0x4c6568), hex(0xa9b8b0), ramp(.11, -.1, q.x) + weathering * .14);
  vec3 within = palette(0x4a3a2a, 0xb06f35, 0xf5b55c, 0xfff3c8,
      glow(q + TEMPLE - LAMP, .052) + weathering * .04);
  // Seen from below, the rings of a round building bow upwards.
  q.y += q.x * q.x * q.y * 4.;
  paint(canvas, within, fill(box(q - vec2(0., .085), vec2(.08, .065))));
  paint(canvas, hex(0x6b3f1e),
      fill(min(box(q - vec2(0., .042), vec2(.0018, .02)),
      max(oval(q - vec2(0., .066), vec2(.012, .007)), q.y - .066))));
  paint(canvas, vec3(1., 1., .93), fill(leafShape((q.yx - vec2(.078, 0.)) / .013, .42) * .013));
  for (float i = -2.5; i < 3.; i++) {
    float x = sin(i * .54) * .087, across = q.x - x;
    float halfWidth = .0075 - q.y * .012 + .003 * step(.056, abs(q.y - .086));
    vec3 column = mix(stone * .72, hex(0xf0b46a), ramp(-.001, .008, -across * sign(x)) * .85);
    paint(canvas, column, fill(box(vec2(across, q.y - .086), vec2(halfWidth, .063))));
  }
  vec3 copper = mix(hex(0x24484b), hex(0x82aca2),
      glow(q - vec2(-.04, .23), .055) + weathering * .12);
  paint(canvas, copper, fill(max(oval(q - vec2(0., .172), vec2(.086, .066)), .172 - q.y)));
  paint(canvas, copper, fill(limb(q, vec3(0., .238, .006), vec3(0., .258, .001))));
  paint(canvas, stone *
      (.8 - .14 * step(.16, q.y) * step(0., sin(asin(clamp(q.x * 10., -1., 1.)) * 42.))),
      fill(box(q - vec2(0., .159), vec2(.095, .011))));
  paint(canvas, stone * 1.08, fill(box(q - vec2(0., .173), vec2(.102, .0035))));
  for (float i = 0.; i < 3.; i++) {
    vec2 tread = q - vec2(0., .02 - i * .009);
    vec3 lit = lighten(stone * .6, LAMPLIGHT * bell(q.x, .06) * (1. - i * .25));
    paint(canvas, lit * (.85 + tread.y * 45.), fill(box(tread, vec2(.1 + i * .012, .005))));
  }
}

vec4 island(vec2 p) {
  vec4 canvas = vec4(0);
  vec2 toLight = vec2(-.5, .85);
  crown(canvas, p, vec2(.43, .95), vec2(.15, .14), .013, toLight, hex(0x284c50), hex(0x5b8578));
  cypress(canvas, p - vec2(.335, .81), .34, hex(0x1d3f44), hex(0x46706a));
  cypress(canvas, p - vec2(.255, .81), .44, hex(0x133034), hex(0x3a6459));
  cypress(canvas, p - vec2(-.045, .81), .25, hex(0x17373a), hex(0x41695f));
  float bank = WATERLINE + .026 * ramp(-.2, -.02, p.x);
  Pebble rock = pebble(p * vec2(42., 90.), 999.);
  float shape = max(p.y - bank - rock.toEdge * .005 + .004, WATERLINE - p.y);
  paint(canvas, mix(hex(0x10272a), hex(0x3f5c58), rock.luck.z * .5 + rock.fromCentre.y * .6 + .1),
      fill(shape) * step(-.18, p.x));
  temple(canvas, p - TEMPLE);
  crown(canvas, p, vec2(-.07, .838), vec2(.05, .028), .009, vec2(.6, .7), hex(0x14312f),
      hex(0x6f8450));
  crown(canvas, p, vec2(.285, .85), vec2(.07, .042), .01, toLight, hex(0x112c2c), hex(0x7c8a4e));
  crown(canvas, p, vec2(.44, .855), vec2(.1, .05), .011, toLight, hex(0x102a2c), hex(0x41705c));
  return canvas * step(WATERLINE, p.y);
}

// The far bank upside down, smeared as it is on restless water.
vec4 mirror(vec2 p) {
  float depth = WATERLINE - p.y;
  vec3 sum = vec3(0);
  for (float i = -6.; i <= 6.; i++) {
    vec2 above = vec2(p.x, WATERLINE + abs(depth) * (1. + i * .016));
    sum += lay(look(hillsLayer, above).rgb, look(islandLayer, above)) / 13.;
  }
  vec3 water = mix(sum, hex(0x0d2a32), .16 + .66 * ramp(-.1, .85, depth));
  return vec4(lighten(water,
      LAMPLIGHT * .6 * bell(p.x - LAMP.x, .04 + depth * .04) * bell(depth - .11, .2)), 1.);
}

void waterLily(inout vec4 canvas, vec2 fromBase, float size) {
  for (float i = 0.; i < 12.; i++) {
    float front = step(7., i), spread = front > 0. ? (i - 9.) * .62 : (i - 3.) * .42;
    vec2 local = turn(TAU / 4. + spread) * (fromBase * vec2(1., 1.15 + front * .5)) / size -
        vec2(1, 0);
    paint(canvas, mix(hex(0xb06a7c), hex(0xf6e6e0), ramp(-1.2, .7, local.x + front * .5)) *
        (.86 + local.y * .2), fill(leafShape(local, .36) * size));
  }
}

vec4 lilies(vec2 p) {
  vec4 canvas = vec4(0);
  float mottle = fractal(p * vec2(30., 90.), 2);
  for (float i = 0.; i < (p.y < .7 ? 44. : 0.); i++) {
    vec4 luck = dice(i, 5.);
    float y = .63 - pow(i / 44., 1.5) * .6, near = WATERLINE + .08 - y;
    float x = mod(i, 3.) < 1. && i > 12. ? .52 - luck.x * .3 : -.52 + luck.x * .4;
    vec2 radii = vec2(1., .14 + near * .36) * near * (.075 + .05 * luck.y), q = p - vec2(x, y);
    vec2 disc = turn(luck.z * TAU) * (q / radii);
    float angle = atan(disc.y, disc.x), notch = ramp(.08, .14, abs(angle));
    vec3 green = mix(hex(0x1b453c), hex(0x6a9a7c), .15 + luck.w * .4 + q.y / radii.y * .16 +
        mottle * .12 + ramp(.85, 1., length(disc)) * .25 + ramp(.9, 1., cos(angle * 13.)) * .07);
    paint(canvas, hex(0x081c22), ramp(.004, -.004, oval(q + vec2(0., .005), radii)) * .55);
    paint(canvas, green * (1.25 - near * .75),
        fill(oval(q, radii * (1. + .025 * sin(angle * 7.)))) * notch);
  }
  waterLily(canvas, p - vec2(-.31, .555), .017);
  waterLily(canvas, p - vec2(-.2, .46), .025);
  return canvas;
}

vec4 willow(vec2 p) {
  vec4 canvas = vec4(0);
  for (float i = 0.; i < (p.y > .8 ? 34. : 0.); i++) {
    vec4 luck = dice(i, 17.);
    float near = i / 34., across = fract(i * .618);
    float fall = mix(.72, .14, pow(across, .75)) * (.5 + .65 * luck.x);
    vec3 shade = mix(hex(0x3d6466), hex(0x0a1f22), near),
        lit = mix(hex(0x628a80), hex(0x35644c), near);
    frond(canvas, p - vec2(-.52 + across * across * .72, TOP + .03), -1.3 - luck.y * .3, luck.y *
        .13 - .14, vec2(fall, .04 + near * .036), floor(fall * (40. - near * 14.)), 0., shade, lit);
  }
  return canvas;
}

// The slope of the water where drops have left spreading rings.
float rings(vec2 p) {
  float depth = max(WATERLINE + .1 - p.y, .05), slope = 0.;
  vec2 lake = vec2(p.x, 1.5) / depth;
  for (float coat = 0.; coat < (p.y < WATERLINE ? 7. : 0.); coat++) {
    Dab drop = dab(lake, vec2(.42 + coat * .06), coat * 1.3, coat);
    float time = phase * 4. + drop.luck.z, age = fract(time);
    vec2 offset = drop.local -
        (fract(drop.luck.xw * 9. + mod(floor(time), 4.) * vec2(.38, .71)) - .5) * .5;
    float behind = length(offset) - .72 * pow(age, .7);
    slope += sin(behind * 44.) * bell(behind + .06, .11) * (1. - age) * (1. - age) *
        ramp(0., .04, age);
  }
  return slope * ramp(.1, .3, depth);
}

float streaks(vec2 p) {
  float sum = 0.;
  for (float sheet = 0.; sheet < 4.; sheet++) {
    float lane = (p.x - p.y * (.1 + sheet * .012)) * 130. / (1. + sheet * sheet * .9);
    float fall = p.y * (7. - sheet * 1.6) + dice(lane, sheet).x * 36. + phase * 48.;
    vec4 luck = dice(lane + sheet * 400., mod(fall, 48.));
    float across = (fract(lane) - .2 - luck.x * .6) * (1. + sheet * sheet * .9) / 130.;
    float along = fract(fall) - luck.z * .55;
    sum += bell(across, .0008 + sheet * .00022) * ramp(0., .06, along) * ramp(.45, .06, along) *
        luck.y * luck.y * (.24 + sheet * .11);
  }
  return sum;
}

vec3 frame(vec2 p) {
  float depth = WATERLINE - p.y, veil = drift(p * vec2(.45, 1.3), vec2(-.12, 0.)).x;
  vec3 colour = mix(look(hillsLayer, p).rgb, MIST,
      ramp(-.2, .8, veil) * .6 * bell(p.y - 1.02, .26));
  colour = lay(colour, look(islandLayer, p));
  if (depth > 0.) {
    float slope = rings(p), swell = drift(vec2(p.x * .35, 1.1) / (depth + .13), vec2(0., -.3)).y;
    colour = look(mirrorLayer, p +
        vec2(swell * (.006 + depth * .05) + slope * .012, (slope * .12 + swell * .1) * depth)).rgb;
    colour += MIST * (max(slope, slope * .35) * .42 + swell * .025);
    colour = lay(colour, swayed(liliesLayer, p, breeze(p) * .0022));
  }
  colour = mix(colour, MIST, bell(depth, .028) * (.3 + veil * .3) * ramp(.1, -.3, p.x));
  float lamp = glow(p - LAMP, .085) * (1. + .07 * swing(11., 0.) + .05 * swing(26., .3));
  colour = lighten(colour, LAMPLIGHT * lamp * .45);
  colour = lay(colour, swayed(willowLayer, p, breeze(p) * (TOP - p.y) * vec2(.018, .006)));
  return lighten(colour, streaks(p) * (vec3(.85, .95, 1.) + LAMPLIGHT * lamp * 3.));
}
