import type { CSSProperties, ReactElement } from 'react';
import type { CoveredProps } from './Covered';

// Unlike `display: none`, this keeps the layout, which is most of the cost of showing text.
const COVERED: CSSProperties = {
  height: 0,
  overflow: 'clip',
  visibility: 'hidden',
};

export function Covered({ isCovered, children }: CoveredProps): ReactElement {
  return <div style={isCovered ? COVERED : undefined}>{children}</div>;
}
