// One leg of a stroke, with the corners before and after it. Each is a column, a row,
// a column's width in rows, and half the line's width; all zero where the stroke breaks.
layout(location = 0) in vec4 before;
layout(location = 1) in vec4 from;
layout(location = 2) in vec4 to;
layout(location = 3) in vec4 after;
layout(location = 4) in vec4 fromColour;

uniform vec2 sizePx;
uniform float firstRow;

// In rows, from the leg's start.
out vec2 at;
flat out vec2 end;
flat out vec4 neighbours;
flat out vec2 hasNeighbours;
flat out float halfWidth;
flat out vec4 colour;

void main() {
  vec2 square = vec2(from.z, 1.0);
  end = (to.xy - from.xy) * square;
  neighbours = (vec4(before.xy, after.xy) - from.xyxy) * square.xyxy;
  hasNeighbours = sign(vec2(before.w, after.w));
  halfWidth = from.w;
  colour = fromColour;

  vec2 side = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  vec2 along = normalize(end + vec2(1e-5, 0.0)) * (halfWidth + 0.5);
  at = side.x * end + (2.0 * side.x - 1.0) * along + (2.0 * side.y - 1.0) * vec2(-along.y, along.x);
  vec2 pixel = from.xy + at / square - vec2(0.0, firstRow);
  gl_Position = from.w * to.w > 0.0 ? vec4(2.0 * pixel / sizePx - 1.0, 0.0, 1.0) : vec4(2.0, 2.0, 2.0, 1.0);
}
