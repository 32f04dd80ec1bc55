import type { ConcealedProps } from './Concealed';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;

export const Concealed = ({ hidden, children }: ConcealedProps) => (
  <div aria-hidden={hidden} style={{ ...FILL, contentVisibility: hidden ? 'hidden' : 'visible' }}>
    {children}
  </div>
);
