// Fireflies over a summer meadow, under the moon and the Milky Way.

uniform sampler2D skyLayer;
uniform sampler2D hillsLayer;
uniform sampler2D oakLayer;
uniform sampler2D meadowLayer;

const vec2 MOON = vec2(.22, 1.33);
const vec3 MOONLIGHT = vec3(.62, .76, 1.);
const vec2 FARM = vec2(.2, .742);

float stars(vec2 p, float crowding) {
  float sum = 0.;
  for (float coat = 0.; coat < 5.; coat++) {
    Dab star = dab(p, vec2(.009 * pow(2., coat)), coat, coat);
    float reach = distance(p, star.centre),
        shown = step(star.luck.z, .1 + coat * .09 + crowding * .6);
    sum += shown * (bell(reach, .0008 + coat * .00024) + glow(vec2(reach), .002) * coat * .025 *
        ramp(1., .3, length(star.local))) * (.25 + coat * .3) * (.3 + star.luck.w);
  }
  return sum;
}

// Alpha holds the stars, so that they can twinkle.
vec4 sky(vec2 p) {
  vec3 stroke = brush(p, vec2(.07, .018), .35);
  vec3 colour = palette(0x5a7896, 0x294678, 0x152554, 0x0a1130,
      (stroke.y - .8) * 1.15 + stroke.z * .025);
  colour = lighten(colour, vec3(.6, .32, .16) * bell(p.y - .82, .13) * ramp(-.7, .5, p.x));

  float across = (turn(-1.) * (p - vec2(-.13, 1.35))).y + fractal(p * 3., 3) * .04;
  float galaxy = bell(across, .14) * ramp(.85, 1.25, p.y);
  float dust = bell(across + fractal(p * 8., 5) * .09, .042) *
      ramp(-.9, .7, fractal(p * 22. + 5., 5));
  vec3 starlight = mix(vec3(.2, .2, .42), vec3(.5, .42, .48), bell(across, .07));
  colour = lighten(colour, starlight * galaxy * (.8 + fractal(p * 10., 6) * .6) * (1. - dust * .8));

  vec2 q = p - MOON;
  float disc = fill(length(q) - .052), crescent = ramp(.046, .056, distance(q, vec2(-.023, .013)));
  colour = lighten(colour, MOONLIGHT * (glow(q - vec2(.012, -.008), .085) * .42 + disc * .04));
  colour = mix(colour, hex(0xfff6da) * (.98 + fractal(q * 55., 3) * .07), disc * crescent);
  return vec4(colour,
      stars(p, galaxy * (1. - dust)) * ramp(.88, 1.2, p.y) * ramp(.055, .14, length(q)));
}

void farmhouse(inout vec4 canvas, vec2 q) {
  for (float wing = 0.; wing < 2.; wing++) {
    vec2 local = q - vec2(.04 - wing * .04, 0.),
        size = vec2(.028 - wing * .004, .026 + wing * .018);
    paint(canvas, mix(hex(0x26345a), hex(0x38486e), wing),
        fill(box(local - vec2(0., size.y * .5 - .005), vec2(size.x, size.y * .5 + .005))));
    paint(canvas, hex(0x1c2340),
        fill(max(size.y - local.y,
        local.y - size.y - min(.013, (size.x + .006 - abs(local.x)) * .55))));
  }
  float windows = min(box(vec2(abs(q.x) - .01, q.y - .03), vec2(.003, .0045)),
      box(q - vec2(.043, .012), vec2(.0045, .005)));
  paint(canvas, hex(0xffd48a), fill(min(windows, box(q - vec2(0., .007), vec2(.004, .008)))));
}

float crestOf(float hill, float x) {
  float rolling = cos((x - FARM.x) * 5. + (hill - 2.) * 2.3) * (.04 - hill * .006);
  return .86 - hill * .072 + rolling +
      fractal(vec2(x * 5., hill + .5), 4) * .035 / (1. + hill * hill * 2.);
}

vec4 hills(vec2 p) {
  vec4 canvas = vec4(0);
  vec3 stroke = brush(p, vec2(.05, .008), .1);
  for (float hill = 0.; hill < 5.; hill++) {
    float above = p.y - crestOf(hill, p.x);
    vec3 field = palette(0x3f5480, 0x294268, 0x1a3650, 0x14323e, hill / 4.);
    for (float i = 0.; i < (hill > 0. && hill < 4. && abs(above) < .12 ? 7. : 0.); i++) {
      vec4 luck = dice(i, hill);
      float x = luck.x - .5;
      crown(canvas, p, vec2(x, crestOf(hill, x) + .004), vec2(.012, .008) *
          (hill * .5 + .3 + luck.y), .006, vec2(.6, .8), field * .72, field * 1.2);
    }
    if (hill == 2.) {
      for (float i = 0.; i < 5.; i++) {
        float x = FARM.x + (i < 3. ? -.045 - i * .034 : i * .03);
        cypress(canvas, p - vec2(x, crestOf(hill, x) - .005), .105 - mod(i, 3.) * .02,
            hex(0x14263f), hex(0x1b324c));
      }
      farmhouse(canvas, p - FARM);
    }
    vec3 moonlit = field * (1. + stroke.z * .08 + .3 * bell(above, .02) * bell(p.x - MOON.x, .4));
    paint(canvas, mix(moonlit, hex(0x50709a), ramp(-.015, -.12, above) * (.5 - hill * .11)),
        fill(above));
  }
  return canvas;
}

vec4 oak(vec2 p) {
  vec4 canvas = vec4(0);
  vec2 gnarled = p + vec2(noise(p * 17.), noise(p * 15. + 9.)) * .009;
  vec3 fork = vec3(-.255, .655, .021);
  vec3 bark = hex(0x0b1622) * (1. + noise(p * vec2(190., 30.)) * .3);
  paint(canvas, bark, fill(limb(gnarled, vec3(-.27, .5, .028), fork) - .014 * ramp(.6, .5, p.y)));
  for (float i = 0.; i < 26.; i++) {
    float bough = mod(i, 13.), bearing = fract(bough * .618) * 3.1;
    vec2 tip = vec2(-.25, .77) +
        vec2(cos(bearing) * .21, sin(bearing) * .26) * (1. - bough * bough * .0055);
    vec3 elbow = vec3(fork.xy + turn(-floor(bearing) * .95) * vec2(.085, .05), .009);
    if (i < 13.) paint(canvas, bark,
        fill(min(limb(gnarled, fork - vec3(0., .01, .004), elbow),
        limb(gnarled, elbow * vec3(1., 1., .7), vec3(tip, .001)))));
    else crown(canvas, p, tip, vec2(.085, .055), .013, vec2(.6, .8), hex(0x081622), hex(0x2f5a66));
  }
  return canvas;
}

void wildCarrot(inout vec4 canvas, vec2 fromHead, float size) {
  vec2 q = turn(sin(size * 1500.) * .3) * fromHead;
  paint(canvas, hex(0x27484f),
      fill(max(abs(fromHead.x + fromHead.y * fromHead.y * .25) - .0014, fromHead.y)));
  for (float i = -4.; i <= (length(q) < size * 2. ? 4. : -5.); i++) {
    vec2 floret = vec2(i * .25, .95 - i * i * .022 - mod(i, 2.) * .12) * size;
    paint(canvas, hex(0x2c5058), fill(limb(q, vec3(0., 0., .0006), vec3(floret, .0004))));
    paint(canvas, hex(0x8ea9bd),
        fill(oval(q - floret, vec2(.2, .14) * size)) * ramp(-.7, .3, noise(q * 420.)) * .85);
  }
}

vec4 meadow(vec2 p) {
  vec4 canvas = vec4(0);
  float above = p.y - .5 + p.x * .07 + p.x * p.x * .1;
  paint(canvas, mix(hex(0x122e36), hex(0x050e16), ramp(0., -.4, above)), fill(above));
  for (float row = 0.; row < 11.; row++) {
    float near = row / 10.,
        moon = bell(p.x - .15, .4) * (1. - near * .6) + noise(vec2(p.x * 4., row + .5)) * .25;
    vec2 q = vec2(p.x, above + row * .016 + row * row * .0042);
    grass(canvas, q, .04 + row * .01 + row * row * .0028, .06, .1,
        mix(hex(0x0f2832), hex(0x030a11), near), mix(hex(0x14323c), hex(0x548690), moon));
    vec4 luck = dice(row, 40.);
    wildCarrot(canvas, p - vec2((mod(row, 2.) * 2. - 1.) * (.1 + fract(row * .31) * .33),
        .5 - row * .024 - luck.x * .04), .03 + row * .0015);
  }
  return canvas;
}

vec3 fireflies(vec2 p, float spacing, float coat) {
  vec2 fly = speck(p, spacing, 3., coat);
  float light = bell(fly.x, .016) * 3. + glow(vec2(fly.x, 0.), .04) * ramp(.19, .05, fly.x);
  return vec3(.95, 1., .3) * light * ramp(.3, .95, fly.y);
}

vec3 frame(vec2 p) {
  vec4 heavens = look(skyLayer, p);
  vec3 colour = lighten(heavens.rgb,
      vec3(1., .97, .92) * heavens.a * (1.5 + swing(4., tile(p * 3.).y * 3.) * .7));
  float vapour = drift(p * vec2(.4, 2.6), vec2(.1, 0.)).x;
  colour = mix(colour, mix(hex(0x5c6c98), hex(0xa9b4d0), glow(p - MOON, .2)),
      ramp(0., .7, vapour) * bell(p.y - 1.1, .17) * .6);
  colour = lay(colour, look(hillsLayer, p));
  colour = mix(colour, hex(0x6885ab), ramp(-.2, .8, vapour) * bell(p.y - .68, .1) * .35);
  colour = lighten(colour, vec3(.3, .17, .04) * glow(p - FARM - vec2(.01, .015), .03));

  colour = lay(colour, swayed(oakLayer, p, breeze(p * 2.5) * .0035 * ramp(.68, .95, p.y)));
  colour = lay(colour,
      swayed(meadowLayer, p, breeze(p) * .009 * ramp(-.1, .3, p.y) * ramp(.7, .35, p.y)));
  for (float swarm = 0.; swarm < (p.y < 1. ? 5. : 0.); swarm++) {
    colour = lighten(colour, fireflies(p, .085 + swarm * swarm * .014, swarm + 1.) *
        ramp(.16 + swarm * .08, .04, abs(p.y - .56 + swarm * .025)));
  }
  return colour;
}
