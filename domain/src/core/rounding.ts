/** The quotient of two whole numbers to one decimal, half up. Floats would turn 28.75 into 28.7. */
export const tenthsHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((numerator * 20 + denominator) / (denominator * 2)) / 10;

/** A percentage to one decimal; null while nothing is recorded. */
export const attendanceRate = (present: number, total: number): number | null =>
  total > 0 ? tenthsHalfUp(present * 100, total) : null;
