uniform float reach;
uniform float radiusPx;
// In radii from the centre.
in vec2 at;

float withinDisc() {
  return clamp((1.0 - length(at)) * radiusPx + 0.5, 0.0, 1.0) * clearOfSea();
}

// 1 at the disc's edge, falling to 0 at its reach.
float glow() {
  float away = max(1.0, length(at));
  float left = max(0.0, (reach - away) / (reach - 1.0));
  return left * left / away * smoothstep(-0.004, 0.004, overHorizon());
}

// 1 at the horizon, where the air reddens what shines through it.
float lowness() {
  return exp(-16.0 * max(0.0, normalize(ray).z + 0.01));
}
