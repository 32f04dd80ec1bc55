export const growingInput = { fieldSizing: 'content' };
