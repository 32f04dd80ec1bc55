export const SCHEME = 'hodie';

/** A link that opens a screen from outside the app, such as `hodie://habits/42`. */
export const linkTo = (...path: string[]) =>
  `${SCHEME}://${path.map(encodeURIComponent).join('/')}`;
