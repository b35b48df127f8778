import { render, within, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export type Queries = ReturnType<typeof within>;

// `fireEvent` ignores elements outside the latest rendered root, so all apps share one root.
const elementsByTestId = new Map<string, ReactElement>();
let root: RenderResult | null = null;
let elementCount = 0;

function buildTree(): ReactElement {
  return (
    <View>
      {[...elementsByTestId].map(([testId, element]) => (
        <View key={testId} testID={testId}>
          {element}
        </View>
      ))}
    </View>
  );
}

/** Renders `element` beside those that are already rendered, and returns queries limited to it. */
export function renderSideBySide(element: ReactElement): { queries: Queries; unmount(): void } {
  elementCount += 1;
  const testId = `app-${elementCount}`;
  elementsByTestId.set(testId, element);
  if (root) root.rerender(buildTree());
  else root = render(buildTree());

  return {
    queries: within(root.getByTestId(testId)),
    unmount() {
      elementsByTestId.delete(testId);
      root?.rerender(buildTree());
      if (elementsByTestId.size === 0) root = null;
    },
  };
}
