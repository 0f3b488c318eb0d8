/** The choice with the most votes, if it has at least `least` and leads by `lead`. */
export function clearWinner<T>(votes: Map<T, number>, least: number, lead: number) {
  const [first, second] = [...votes].sort(([, a], [, b]) => b - a);
  return first && first[1] >= least && first[1] - (second?.[1] ?? 0) >= lead ? first[0] : null;
}
