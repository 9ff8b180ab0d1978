/** Works each key's answer out once. Past `limit` answers, the oldest is forgotten. */
export function remembered<Answer>(
  work: (key: string) => Answer,
  limit: number = Infinity,
): (key: string) => Answer {
  const answers = new Map<string, Answer>();
  return key => {
    if (!answers.has(key)) answers.set(key, work(key));
    if (answers.size > limit) answers.delete([...answers.keys()][0]);
    return answers.get(key)!;
  };
}
