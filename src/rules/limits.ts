export const FREE_HABITS = 5;

/** Everything that the plan decides. What the user already made is never in question. */
export type Wish =
  | { to: 'open'; item: { premium: boolean } }
  | { to: 'addHabit'; habits: readonly { archived: boolean }[] }
  | { to: 'makePattern' };

/** May this user do that? Un-archiving a habit counts as adding one. */
export function allows(paid: boolean, wish: Wish): boolean {
  if (paid) return true;
  switch (wish.to) {
    case 'open':
      return !wish.item.premium;
    case 'addHabit':
      return wish.habits.filter((habit) => !habit.archived).length < FREE_HABITS;
    case 'makePattern':
      return false;
  }
}

export const unlocked = <Item extends { premium: boolean }>(
  paid: boolean,
  items: readonly Item[],
) => items.filter((item) => allows(paid, { to: 'open', item }));
