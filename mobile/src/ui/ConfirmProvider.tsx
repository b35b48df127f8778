import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button } from './Button';
import { SheetView } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve(isConfirmed: boolean): void;
}

/** Asks in a sheet. Resolves to false when the user cancels or dismisses it. */
type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(async (newQuestion) => {
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setQuestion({ ...newQuestion, resolve }),
    );
    setQuestion(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <SheetView title={question.title} onClose={() => question.resolve(false)}>
          <Text color="textSecondary">{question.message}</Text>
          <Column gap="sm">
            <Button
              label={question.confirmLabel}
              variant={question.isDestructive ? 'destructive' : 'primary'}
              onPress={() => question.resolve(true)}
            />
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              variant="outline"
              onPress={() => question.resolve(false)}
            />
          </Column>
        </SheetView>
      )}
    </ConfirmContext>
  );
}
