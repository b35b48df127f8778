import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the open sheets, the topmost last. */
type SheetStack = StoreApi<{ sheetIds: string[] }>;

const SheetStackContext = createContext<SheetStack | null>(null);

export function SheetStackProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState<SheetStack>(() => createStore(() => ({ sheetIds: [] as string[] })));
  return <SheetStackContext value={stack}>{children}</SheetStackContext>;
}

function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack was called outside SheetStackProvider');
  return stack;
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const stack = useSheetStack();
  const sheetId = useId();
  useEffect(() => {
    stack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      stack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [stack, sheetId]);
  return { isCovered: useStore(stack, ({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId)) };
}

/** Hides its children from screen readers while a sheet is open. TalkBack ignores `aria-modal`. */
export function BehindSheets({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(useSheetStack(), ({ sheetIds }) => sheetIds.length > 0);
  return (
    // A collapsable view would move its native children to another parent when `aria-hidden` changes.
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
