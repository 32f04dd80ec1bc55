/** Counts characters rather than UTF-16 units, so that an emoji or a rare letter is one. */
export const isWithin = (limit: number) => (text: string) =>
  text.length <= limit || [...text].length <= limit;
