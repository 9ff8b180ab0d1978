// Rectangles are x, y, width and height in pixels, from the top left.
layout(location = 0) in vec4 onScreen;
layout(location = 1) in vec4 inAtlas;
layout(location = 2) in vec4 quadTint;

uniform vec2 screenPx;
uniform vec2 atlasPx;
uniform vec2 roll; // cosine and sine

out vec2 uv;
out vec4 tint;

void main() {
  vec2 corner = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  vec2 level = onScreen.xy + corner * onScreen.zw - screenPx / 2.0;
  vec2 turned = mat2(roll.x, -roll.y, roll.y, roll.x) * level;
  gl_Position = vec4(turned / screenPx * vec2(2.0, -2.0), 0.0, 1.0);
  uv = (inAtlas.xy + corner * inAtlas.zw) / atlasPx;
  tint = quadTint;
}
