import type { CSSProperties } from 'react';

import type { AndroidNode } from './androidRuntime';

type Props = AndroidNode['props'];

/** Returns the CSS alignment of one axis of android.view.Gravity: 1 is centre, 5 is end. */
function toAlignment(axisBits: number): string {
  return { 1: 'center', 5: 'flex-end' }[axisBits & 7] ?? 'flex-start';
}

function toEdges(edges: Props['padding']): string | undefined {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function toLength(length: Props['width']): string | number | undefined {
  return typeof length === 'number' ? length : length === 'match_parent' ? '100%' : undefined;
}

function getLayoutStyle({ orientation, gravity = 0, separator }: Props): CSSProperties {
  const isRow = orientation === 'HORIZONTAL';
  const horizontal = toAlignment(gravity);
  const vertical = toAlignment(gravity >> 4);
  return {
    display: 'flex',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
    gap: separator?.size,
  };
}

/** Approximates LinearLayout and TextView with CSS. */
export function AndroidTree({ node: { type, props, children } }: { node: AndroidNode }): React.JSX.Element {
  const style: CSSProperties = {
    flex: `${props.weight ?? 0} 0 auto`,
    width: toLength(props.width),
    height: toLength(props.height),
    maxWidth: '100%',
    padding: toEdges(props.padding),
    margin: toEdges(props.margin),
    background: props.backgroundColor,
    border: props.borderWidth && `${props.borderWidth.top}px solid ${props.borderColor?.top}`,
    borderRadius: props.borderRadius?.topLeft,
  };
  if (type === 'TextWidget') {
    const { color, fontSize, fontWeight, maxLines, text } = props;
    return (
      <div
        className={maxLines === 1 ? 'singleLine' : undefined}
        style={{ ...style, color, fontSize, fontWeight }}
      >
        {text}
      </div>
    );
  }
  return (
    <div style={{ ...style, ...getLayoutStyle(props) }}>
      {children.map((child, index) => (
        <AndroidTree key={index} node={child} />
      ))}
    </div>
  );
}
