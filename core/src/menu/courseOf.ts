import type { Course } from "./types";

const COURSE_WORDS: [Course, RegExp][] = [
  ["dessert", /\b(dessert|pudding|sweet|cake|ice cream)s?\b/i],
  ["starter", /\b(starter|appeti[sz]er|small plate)s?\b/i],
  [
    "drink",
    /\b(drink|beverage|draught|draft|beer|ale|lager|cider|wine|spirit|cocktail|gin|whisky|soft|juice|smoothie|coffee|(?<!(afternoon|cream|high) )tea)s?\b/i,
  ],
];

/** The course that a category's name suggests. Anything else goes to the kitchen as a main. */
export const courseOf = (category: string): Course =>
  COURSE_WORDS.find(([, words]) => words.test(category))?.[0] ?? "main";
