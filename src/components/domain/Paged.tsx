import { useState, type ReactNode } from 'react';
import { formatNumber } from '../../rules/format';
import { Button } from '../ui/Button';

const PAGE = 20;

interface Props<Item> {
  items: readonly Item[];
  /** How many are shown before the user asks for more. */
  first: number;
  children(shown: readonly Item[]): ReactNode;
}

/** For a list that shares its scroll view with other things. An empty one shows nothing. */
export function Paged<Item>({ items, first, children }: Props<Item>) {
  const [count, setCount] = useState(first);
  const next = Math.min(PAGE, items.length - count);
  return (
    <>
      {items.length > 0 && children(items.slice(0, count))}
      {next > 0 && (
        <Button
          label={`Show ${formatNumber(next)} more`}
          kind="text"
          size="small"
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}
