/** Returns `dividend` modulo `divisor` in [0, divisor), also for a negative `dividend`. */
export function computeModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}
