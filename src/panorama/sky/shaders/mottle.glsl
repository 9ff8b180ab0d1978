// Blotches about 3 units wide with finer ones in them, from about -1 to 1.
float mottle(vec2 place) {
  float sum = 0.0;
  float share = 1.0;
  for (int octave = 0; octave < 4; octave++) {
    sum += sin(place.x + 1.7 * sin(place.y)) * sin(place.y + 1.3) * share;
    place = mat2(1.7, 1.3, -1.3, 1.7) * place + 2.0;
    share *= 0.72;
  }
  return sum;
}

