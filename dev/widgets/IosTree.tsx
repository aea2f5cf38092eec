import type { CSSProperties } from 'react';

import { listIosChildren, type IosNode } from './iosRuntime';

type Axis = 'row' | 'column';

interface Modifiers {
  frame?: { width?: number; height?: number; maxWidth?: number; maxHeight?: number; alignment?: string };
  padding?: { horizontal?: number; vertical?: number };
  font?: { size: number; weight?: 'regular' | 'semibold' | 'bold' };
  foregroundStyle?: { style: { color: string } };
  containerBackground?: { style: { color: string } };
  strokeBorder?: { content: { color: string }; style: { lineWidth: number } };
  lineLimit?: { limit: number };
}

const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700 };
const ALIGNMENTS: Record<string, string> = { leading: 'flex-start', firstTextBaseline: 'baseline' };

function getModifiers(node: IosNode): Modifiers {
  return Object.fromEntries((node.props.modifiers ?? []).map((modifier) => [modifier.$type, modifier]));
}

/** In SwiftUI, a stack is flexible along an axis when one of its descendants is. */
function isFlexible(node: IosNode, axis: Axis): boolean {
  const { frame } = getModifiers(node);
  const [length, maxLength] =
    axis === 'row' ? [frame?.width, frame?.maxWidth] : [frame?.height, frame?.maxHeight];
  if (length !== undefined) return false;
  if (maxLength === Infinity || (node.type === 'SpacerView' && axis === 'row')) return true;
  return listIosChildren(node).some((child) => isFlexible(child, axis));
}

/** Approximates SwiftUI's stacks, shapes and text with CSS. */
export function IosTree({ node, parentAxis }: { node: IosNode; parentAxis: Axis }): React.JSX.Element {
  const { type, props } = node;
  const { frame, padding, font, foregroundStyle, containerBackground, strokeBorder, lineLimit } =
    getModifiers(node);
  const color = foregroundStyle?.style.color;
  if (type === 'TextView') {
    const style = { color, fontSize: font?.size, fontWeight: FONT_WEIGHTS[font?.weight ?? 'regular'] };
    return (
      <div className={lineLimit && 'singleLine'} style={style}>
        {props.text}
      </div>
    );
  }

  const axis = type === 'HStackView' ? 'row' : 'column';
  const isShape = type === 'CircleView' || type === 'RoundedRectangleView';
  const isRoot = containerBackground !== undefined;
  const style: CSSProperties = {
    display: 'flex',
    flexDirection: axis,
    flex: isRoot || isFlexible(node, parentAxis) ? '1 1 0' : 'none',
    alignSelf: isRoot || isFlexible(node, parentAxis === 'row' ? 'column' : 'row') ? 'stretch' : undefined,
    alignItems: ALIGNMENTS[props.alignment ?? ''] ?? 'center',
    justifyContent: /leading/i.test(frame?.alignment ?? '') ? 'flex-start' : 'center',
    gap: props.spacing,
    width: frame?.width,
    height: frame?.height,
    minWidth: 0,
    padding: `${padding?.vertical ?? 0}px ${padding?.horizontal ?? 0}px`,
    background: isShape ? color : containerBackground?.style.color,
    border: strokeBorder && `${strokeBorder.style.lineWidth}px solid ${strokeBorder.content.color}`,
    borderRadius: type === 'CircleView' || strokeBorder ? '50%' : props.cornerRadius,
  };
  return (
    <div style={style}>
      {listIosChildren(node).map((child, index) => (
        <IosTree key={index} node={child} parentAxis={axis} />
      ))}
    </div>
  );
}
