import type { ReactTestRendererNode } from 'react-test-renderer';

/** Returns the strings in `screen.toJSON()` that a phone rejects and the test renderer accepts. */
export function findStringsOutsideText(
  node: ReactTestRendererNode | ReactTestRendererNode[] | null,
): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText);
  return node.type === 'Text' ? [] : findStringsOutsideText(node.children);
}
