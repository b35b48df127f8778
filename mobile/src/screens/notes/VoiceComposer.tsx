import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import type { NoteDraft } from '../../store/notes/createNoteComposer';
import { Text } from '../../ui/Text';
import { LevelBars } from './LevelBars';
import { RecordControls } from './RecordControls';

const VISIBLE_WORD_COUNT = 14;

/** Shows the end of the transcript. Its last word is muted, because the recognizer may revise it. */
function Transcript({ text }: { text: string }): ReactElement {
  const words = text.split(' ');
  const lastWord = words.pop();
  const ellipsis = words.length > VISIBLE_WORD_COUNT ? '…' : '';
  return (
    <Text variant="heading" weight="semibold" align="center" numberOfLines={5}>
      {ellipsis}
      {[...words.slice(-VISIBLE_WORD_COUNT), ''].join(' ')}
      <Text variant="heading" weight="semibold" color="textSecondary">
        {text ? lastWord : 'Say what happened'}
      </Text>
    </Text>
  );
}

export interface DraftComposerProps {
  draft: NoteDraft;
  stamp: string;
  onDiscard(): void;
}

export function VoiceComposer({ draft, stamp, onDiscard }: DraftComposerProps): ReactElement {
  const { notes, services } = useSession();
  const isListening = draft.mode === 'listening';

  function stopListening(): void {
    notes.composer.stopListening();
    services.haptics.trigger('success');
  }

  return (
    <>
      <Text
        role="status"
        variant="overline"
        color={isListening ? 'error' : 'textSecondary'}
        align="center"
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {isListening ? `Listening · stamped ${stamp}` : `Stamped ${stamp}`}
      </Text>
      <Transcript text={draft.note.text} />
      <LevelBars />
      <RecordControls
        status={draft.mode === 'finishing' ? 'finishing' : 'listening'}
        onRecordPress={stopListening}
        onType={notes.composer.switchToTyping}
        onDiscard={onDiscard}
      />
    </>
  );
}
