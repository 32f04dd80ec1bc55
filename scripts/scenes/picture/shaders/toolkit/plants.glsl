// Trees, leaves and grass for the still layers.

// A pointed leaf along x, from -1 to 1.
float leafShape(vec2 local, float width) {
  return abs(local.y) - width * (1. - local.x * local.x) * (1. - .25 * clamp(local.x, -1., 1.));
}

// The cover of a row of firs that stand on y = 0, and of the ground below them.
float firs(vec2 p, float height, float salt) {
  float spacing = height * .2, cover = fill(p.y - height * .1);
  float ragged = noise(p / height * vec2(30., 45.));
  for (float i = -2.; i <= 2.; i++) {
    float cell = floor(p.x / spacing) + i;
    vec4 luck = dice(cell, salt);
    float across = abs(p.x - (cell + luck.x) * spacing) / height;
    float down = mix(.45, 1., luck.y * luck.y) - p.y / height;
    float tier = fract((down - across * .5) * 13. + luck.z);
    cover = max(cover, fill((across - down * (.17 + .11 * tier + .07 * ragged)) * height) *
        step(0., down));
  }
  return cover;
}

// Rows of firs from a crest on y = 0 down into the mist of the valley.
void woodedRidge(inout vec4 canvas, vec2 p, float treeHeight, float salt, vec3 trees, vec3 mist) {
  for (float row = 0.; row < 5.; row++) {
    vec2 q = p + vec2(0., row * treeHeight * (.5 + .14 * noise(vec2(p.x * 9., row + .5))));
    vec3 colour = trees * (1. - .07 * ramp(0., treeHeight * .6, q.y));
    paint(canvas, mix(colour, mist, ramp(.02, -.17, p.y) * .82),
        firs(q, treeHeight, salt + row * 9.));
  }
}

void cypress(inout vec4 canvas, vec2 fromFoot, float height, vec3 shade, vec3 lit) {
  vec2 q = fromFoot / height;
  float up = clamp(q.y, 0., 1.), tufts = fractal(q * vec2(42., 15.) + height * 99., 2);
  float halfWidth = .19 * pow(up + .001, .35) * pow(1.001 - up, .8);
  float shape = max(abs(q.x) - halfWidth - tufts * .016, abs(q.y - .5) - .5);
  paint(canvas, mix(shade, lit, ramp(-.4, 1.2, tufts * .7 - q.x * 9.)), fill(shape * height));
}

// A mass of leaves in clumps, each clump bright on the side that faces `toLight`.
void crown(inout vec4 canvas, vec2 p, vec2 centre, vec2 radii, float leaf, vec2 toLight, vec3 shade,
    vec3 lit) {
  float coats = length((p - centre) / (radii * 1.6 + leaf)) < 1. ? 16. : 0.;
  for (float coat = 0.; coat < coats; coat++) {
    Dab mark = dab(p, vec2(leaf), coat * 2.4, coat);
    vec2 q = (mark.centre - centre) / radii, field = q * .42 + centre * 7.;
    float clump = tile(field).x, slope = clump - tile(field + toLight * .045).x;
    float present = step(mark.luck.z * .4, 1.1 - length(q) + min(clump, .35) * .6);
    float light = slope * .9 + dot(q, toLight) * .42 + coat * .022 + (mark.luck.w - .5) * .35;
    float shape = leafShape(turn(mark.luck.w * 9.) * mark.local, .48) * leaf * .38;
    paint(canvas, mix(shade, lit, ramp(-.1, 1.1, light)), fill(shape) * present);
  }
}

// Blades rooted on y = 0. `seeding` is the share of them that carries a seed head.
void grass(inout vec4 canvas, vec2 p, float height, float lean, float seeding, vec3 shade,
    vec3 lit) {
  vec2 q = p / height;
  float coats = abs(q.y - .4) < .6 ? 18. : 0., salt = floor(height * 5000.);
  for (float coat = 0.; coat < coats; coat++) {
    float bend = lean + sin(coat * 2.4) * .38;
    float lane = (q.x - bend * q.y * (.3 + q.y)) / .22 + coat * .618;
    vec4 luck = dice(lane, coat + salt);
    float seeds = step(luck.w, seeding);
    float along = q.y / mix(.25 + .5 * luck.y, .7 + .3 * luck.y, seeds);
    float across = abs(fract(lane) - .5 - (luck.x - .5) * .45 -
        (luck.z - .5) * .35 * along * along) * .22;
    float ear = bell(along - .88, .075) * (.011 + .004 * sin(along * 170. - across * 400.));
    float halfWidth = mix(.011 * (1. - along * along), .0022 + ear, seeds);
    float cover = fill((across - halfWidth) * height) * ramp(1., .96, along) * ramp(-.2, .05, q.y);
    paint(canvas, mix(shade, lit, clamp(along, 0., 1.) * (.3 + .7 * luck.z)), cover);
  }
}

// An arching stem with leaves on both sides. `size` is the length of stem and leaf.
// `fern` runs from 0, a loose spray of narrow leaves, to 1, a tapering and toothed frond.
void frond(inout vec4 canvas, vec2 fromRoot, float angle, float arch, vec2 size, float pairs,
    float fern, vec3 shade, vec3 lit) {
  vec2 q = turn(angle) * fromRoot;
  float bend = arch / size.x, offStem = q.y - bend * q.x * q.x;
  paint(canvas, shade, fill(box(vec2(q.x - size.x * .5, offStem), vec2(size.x * .5, .0007))));
  float leaves = abs(offStem) < size.y * 2. && abs(q.x - size.x * .5) < size.x * .5 + size.y ?
      pairs * 2. : 0.;
  for (float i = 1.; i <= leaves; i++) {
    vec4 luck = dice(i, angle * 500.);
    float along = (i - luck.w * 1.6 * (1. - fern)) / leaves, x = along * size.x,
        side = mod(i, 2.) * 2. - 1.;
    float reach = size.y * .5 * (1. - fern * .9 * pow(along, 1.5)) *
        (1. - luck.x * mix(.45, .1, fern));
    float heading = atan(2. * bend * x) + side * mix(.1 + luck.y * .5, 1.15 + luck.y * .1, fern);
    vec2 local = turn(heading) * (q - vec2(x, bend * x * x)) / reach - vec2(1, 0);
    float width = mix(.17, (.3 + along * .2) * (1. - .4 * fract(local.x * 4.)), fern);
    float light = .15 + .45 * luck.z + .25 * along + .15 * sign(local.y);
    paint(canvas, mix(shade, lit, light), fill(leafShape(local, width) * reach));
  }
}
