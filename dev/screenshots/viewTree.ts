/** Converts the native view tree that a scenario recorded into HTML with the same flex layout. */
import { readFileSync } from 'node:fs';
import { createElement, type CSSProperties, type ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

type NativeStyle = Record<string, unknown>;

export interface ViewNode {
  type: string;
  props: Record<string, unknown> & { style?: NativeStyle; contentContainerStyle?: NativeStyle };
  children: (ViewNode | string)[];
}

const CSS_PROPERTY_NAMES: Record<string, string> = {
  marginHorizontal: 'marginInline',
  marginVertical: 'marginBlock',
  paddingHorizontal: 'paddingInline',
  paddingVertical: 'paddingBlock',
};

export function renderViewTree(nodes: ViewNode[]): string {
  return renderToStaticMarkup(createElement('div', { id: 'root' }, ...nodes.map(convertNode)));
}

export function findNode(nodes: ViewNode['children'], type: string): ViewNode | undefined {
  return nodes.flatMap((node) =>
    typeof node === 'string'
      ? []
      : ((node.type === type ? node : findNode(node.children, type)) ?? []),
  )[0];
}

function convertNode(node: ViewNode | string): ReactNode {
  if (typeof node === 'string') return node;
  const { type, props } = node;
  const children = node.children.map(convertNode);
  const style = convertStyle(props.style);
  const attributes = { ...getCommonAttributes(node), style };

  switch (type) {
    case 'Text':
      return createElement(
        'span',
        { ...attributes, style: { ...style, WebkitLineClamp: props.numberOfLines as number } },
        ...children,
      );
    case 'TextInput':
      return convertTextInput(node, style);
    case 'Image':
      return convertImage(node, style);
    case 'RCTSwitch':
      return createElement('div', {
        className: `${type} ${String(props.value)}`,
        style: {
          color: props.thumbTintColor,
          background: props.value ? props.onTintColor : props.tintColor,
        },
      });
    case 'RCTScrollView': {
      const flexDirection = props.horizontal ? 'row' : 'column';
      const contentStyle = { flexDirection, ...convertStyle(props.contentContainerStyle) };
      return createElement(
        'div',
        { ...attributes, style: { flexDirection, ...style } },
        createElement(
          'div',
          { className: `ScrollContent ${flexDirection}`, style: contentStyle },
          ...children,
        ),
      );
    }
    default:
      return /^[a-z]/.test(type)
        ? convertSvgElement(node, children)
        : createElement('div', attributes, ...children);
  }
}

function getCommonAttributes({ type, props }: ViewNode): Record<string, unknown> {
  return {
    className: type,
    role: props.role,
    'aria-label': props['aria-label'] ?? props.accessibilityLabel,
    'aria-hidden': props['aria-hidden'],
  };
}

function convertTextInput(node: ViewNode, style: CSSProperties): ReactNode {
  const { props } = node;
  const value = (props.value ?? '') as string;
  const text = props.secureTextEntry ? '•'.repeat(value.length) : value;
  const color = value ? style.color : props.placeholderTextColor;
  const justifyContent = props.multiline ? 'start' : 'center';
  return createElement(
    'div',
    { ...getCommonAttributes(node), style: { ...style, color, justifyContent } },
    text || (props.placeholder as string),
  );
}

function convertImage({ props }: ViewNode, style: CSSProperties): ReactNode {
  const { uri } = props.source as { uri: string };
  // A photo exists only in the fake file storage, so a grey box stands in for it.
  if (uri.startsWith('file:'))
    return createElement('div', { style: { ...style, background: 'gray' } });
  const image = `url(data:image/png;base64,${readFileSync(uri, 'base64')}) center / cover`;
  const paint = props.tintColor
    ? { mask: image, background: props.tintColor }
    : { background: image };
  return createElement('div', { style: { ...style, ...paint } });
}

function convertSvgElement({ type, props }: ViewNode, children: ReactNode[]): ReactNode {
  const attributes = Object.entries(props).filter(
    ([name]) => /^([a-z0-9]+$|viewBox|stroke|fill|font|text)/.test(name) && name !== 'accessible',
  );
  return createElement(type, Object.fromEntries(attributes), ...children);
}

function convertStyle({ lineHeight, transform, ...style }: NativeStyle = {}): CSSProperties {
  const transforms = ((transform ?? []) as Record<string, string | number>[]).flatMap((step) =>
    Object.entries(step).map(
      ([name, value]) => `${name}(${value}${name.startsWith('translate') ? 'px' : ''})`,
    ),
  );
  return {
    ...Object.fromEntries(
      Object.entries(style).map(([name, value]) => [CSS_PROPERTY_NAMES[name] ?? name, value]),
    ),
    lineHeight: typeof lineHeight === 'number' ? `${lineHeight}px` : undefined,
    transform: transforms.join(' '),
  };
}
