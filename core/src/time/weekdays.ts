/** Monday first, as a rota runs. Days count from 0 = Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;

const NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

export const dayName = (day: number): string => NAMES[day] ?? "";

export const shortDayName = (day: number): string => dayName(day).slice(0, 3);
