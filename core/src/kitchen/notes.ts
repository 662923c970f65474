/** Says that it is an allergy in words, since red alone would not. */
export const noteText = ({ note, allergy }: { note: string; allergy: boolean }): string =>
  allergy && !/^allergy/i.test(note) ? ["Allergy", note].filter(Boolean).join(": ") : note;

export const soundsLikeAllergy = (note: string): boolean =>
  /allerg|intoleran|co?eliac|anaphyla/i.test(note);
