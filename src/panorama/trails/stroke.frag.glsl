uniform float brightness;

in vec2 at;
flat in vec2 end;
flat in vec4 neighbours;
flat in vec2 hasNeighbours;
flat in float halfWidth;
flat in vec4 colour;
out vec4 pixel;

const float CORE_SHARE = 0.66;

float distanceToLeg(vec2 from, vec2 to) {
  vec2 leg = to - from;
  return distance(at, from + leg * clamp(dot(at - from, leg) / max(dot(leg, leg), 1e-9), 0.0, 1.0));
}

// The share of this pixel that a line covers, also one thinner than a pixel.
float covered(float away, float radius) {
  return clamp(min(radius + 0.5 - away, 2.0 * radius), 0.0, 1.0);
}

void main() {
  float away = distanceToLeg(vec2(0.0), end);
  // A pixel belongs to the nearest leg, and in a tie to the earlier: painted twice, joints would show as beads.
  bool isOthers =
    (hasNeighbours.x > 0.0 && distanceToLeg(neighbours.xy, vec2(0.0)) < away + 1e-3) ||
    (hasNeighbours.y > 0.0 && distanceToLeg(end, neighbours.zw) < away - 1e-3);
  float core = covered(away, halfWidth * CORE_SHARE);
  float outline = 0.55 * (covered(away, halfWidth) - core);
  float outlineGrey = dot(colour.rgb, vec3(1.0)) < 0.5 ? 1.0 : 0.04;
  pixel = vec4((colour.rgb * core + outlineGrey * outline) * brightness, core + outline);
  pixel *= isOthers ? 0.0 : colour.a;
}
