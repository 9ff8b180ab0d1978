/** The Swiss Alpine Club's hiking scale, from easy to hard, after `unknown`. */
export const GRADES = ['unknown', 'T1', 'T2', 'T3', 'T4', 'T5', 'T6'] as const;

export type Grade = (typeof GRADES)[number];

/** After the club's waymarks: yellow, red for mountain paths, blue for alpine routes. */
export const GRADE_COLOURS: Record<Grade, string> = {
  unknown: '#F1EDE4',
  T1: '#FFD60A',
  T2: '#FF8A1F',
  T3: '#E8202A',
  T4: '#35A2FF',
  T5: '#8A3FFC',
  T6: '#15151A',
};

export function harderOf(a: Grade, b: Grade): Grade {
  return GRADES.indexOf(a) > GRADES.indexOf(b) ? a : b;
}
