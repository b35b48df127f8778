import { LIMITS, type SharedJobPreview } from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { useRequest } from '../../hooks/useRequest';
import { useAccount, useSession } from '../../hooks/useSession';
import { profileFormSchema } from '../../store/account/profileFormSchema';
import { joinSharedJob } from '../../store/sharing/shareActions';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SharedJobCard } from './SharedJobCard';

const nameFormSchema = profileFormSchema.pick({ displayName: true });

const CREW_FEATURES = (
  <ListGroup>
    <ListRow
      icon={Clock}
      title="The live run sheet"
      subtitle="It moves when the owner moves the day."
    />
    <ListRow icon={BellRing} title="Your own alarms" subtitle="They ring without signal." />
    <ListRow icon={Mic} title="Your own notes" subtitle="Only you can see them." />
  </ListGroup>
);

interface InvitationProps {
  token: string;
  preview: SharedJobPreview;
  onOpenJob(): void;
}

function JoinForm({ token, preview, onOpenJob }: InvitationProps): ReactElement {
  const session = useSession();
  const request = useRequest();
  // Straight after a first sign-in, this is `null` while the server creates the user's document.
  const user = useAccount((state) => state.user);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: '' },
  });
  // The field stays after the name is saved, because the join can still fail.
  const hasNameField = formState.isDirty || user?.displayName === '';

  function joinJob(displayName?: string): Promise<void> {
    return request.run(async () => {
      await joinSharedJob(session, token, displayName);
      session.services.haptics.trigger('success');
      onOpenJob();
    });
  }

  const submitName = handleSubmit(({ displayName }) => joinJob(displayName));

  return (
    <>
      <ScreenScroll>
        <SharedJobCard preview={preview} />
        {hasNameField && (
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            hint="The owner and the crew see it."
            maxLength={LIMITS.nameCharacters}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={() => void submitName()}
          />
        )}
        {CREW_FEATURES}
      </ScreenScroll>
      <ScreenFooter>
        <ErrorNotice message={request.errorMessage} />
        <Button
          label="Join"
          isLoading={request.isPending || user === null}
          isDisabled={user === null}
          onPress={hasNameField ? submitName : joinJob}
        />
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          Free for crew. You don’t need a plan.
        </Text>
      </ScreenFooter>
    </>
  );
}

export function Invitation(props: InvitationProps): ReactElement {
  const { preview, onOpenJob } = props;
  if (preview.role === null) return <JoinForm {...props} />;
  return (
    <>
      <ScreenScroll>
        <SharedJobCard preview={preview} />
        {preview.role === 'owner' ? (
          <Notice
            tone="primary"
            icon={CircleCheck}
            message="The link works. Send it to your crew and they can join from here."
          />
        ) : (
          CREW_FEATURES
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Open job" onPress={onOpenJob} />
      </ScreenFooter>
    </>
  );
}
