import { LIMITS, type Job } from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import { PendingReviews } from '../../components/imports/PendingReviews';
import { JobLoader } from '../../components/JobLoader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAccount } from '../../hooks/useSession';
import { useUploadsLeft } from '../../hooks/useUploads';
import type { ScreenProps } from '../../navigation/routes';
import type { PickedFile } from '../../services/FileService';
import { isSameSource } from '../../store/imports/uploadSource';
import { Button } from '../../ui/Button';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { AllowanceCard } from './AllowanceCard';
import { ImportNotices } from './ImportNotices';
import { PasteField } from './PasteField';
import { PhotoPages } from './PhotoPages';
import { ReadingProgress } from './ReadingProgress';
import { SourceOptions } from './SourceOptions';
import { usePickers } from './usePickers';
import { useUpload } from './useUpload';

const TITLE = 'Upload run sheet';

interface ImportFormProps {
  job: Job | null;
  navigation: ScreenProps<'Import'>['navigation'];
}

function ImportForm({ job, navigation }: ImportFormProps): ReactElement {
  const user = useAccount((state) => state.user);
  const uploadsLeft = useUploadsLeft(job);
  const pickers = usePickers();
  const upload = useUpload(job?.id, navigation);
  const [isPasting, setIsPasting] = useState(false);
  const [text, setText] = useState('');
  const [pages, setPages] = useState<PickedFile[]>([]);

  const hasText = text.trim() !== '';
  const source = isPasting || pages.length === 0 ? { text } : { files: pages };
  // A source that is being sent, or that awaits a retry, is stored on the phone.
  const isStored =
    upload.sendingSource !== null ||
    (upload.unfinishedAttempt !== null && isSameSource(source, upload.unfinishedAttempt.source));
  useDiscardGuard((hasText || pages.length > 0) && !isStored);

  async function addPages(pickedPages: Promise<PickedFile[]>): Promise<void> {
    setPages([...pages, ...(await pickedPages)]);
  }
  const takePhoto = (): Promise<void> => addPages(pickers.takePhoto());
  const pickImages = (): Promise<void> =>
    addPages(pickers.pickImages(LIMITS.imagesPerUpload - pages.length));

  async function pickDocument(): Promise<void> {
    const files = await pickers.pickDocument();
    if (files.length > 0) upload.send({ files });
  }

  const header = (
    <ScreenHeader title={TITLE} subtitle={job?.title ?? 'Starts a new job'} exit="close" />
  );
  if (upload.sendingSource) {
    return (
      <Screen>
        {header}
        <ScreenScroll>
          <ReadingProgress source={upload.sendingSource} />
        </ScreenScroll>
      </Screen>
    );
  }

  const isChoosing = !isPasting && pages.length === 0;
  return (
    <Screen>
      {header}
      <ScreenScroll>
        {user && uploadsLeft !== null ? (
          <AllowanceCard user={user} job={job} uploadsLeft={uploadsLeft} />
        ) : (
          <Skeleton heights={[112]} />
        )}
        <ImportNotices upload={upload} pickerProblem={isPasting ? null : pickers.problem} />
        {isChoosing && job && <PendingReviews jobId={job.id} />}
        {isChoosing && uploadsLeft === 0 && (
          <Button
            label="Get more uploads"
            onPress={() =>
              navigation.navigate('PlanGate', { action: { kind: 'upload', jobId: job?.id } })
            }
          />
        )}
        {isChoosing && uploadsLeft !== 0 && (
          <SourceOptions
            onPickDocument={pickDocument}
            onTakePhoto={takePhoto}
            onPickImages={pickImages}
            onPaste={() => setIsPasting(true)}
          />
        )}
        {pages.length > 0 && (
          <PhotoPages
            pages={pages}
            onChange={setPages}
            onTakePhoto={takePhoto}
            onPickImages={pickImages}
          />
        )}
        {isPasting && (
          <>
            <PasteField text={text} onChange={setText} />
            <Button
              label="Use a file or photo instead"
              variant="text"
              isCompact
              onPress={() => setIsPasting(false)}
            />
          </>
        )}
      </ScreenScroll>
      {!isChoosing && (
        <ScreenFooter>
          <Button
            label="Read run sheet"
            isDisabled={isPasting && !hasText}
            onPress={() => upload.send(source)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { jobId } = route.params;
  if (jobId === undefined) return <ImportForm job={null} navigation={navigation} />;
  return (
    <JobLoader jobId={jobId} title={TITLE}>
      {({ job }) => <ImportForm job={job} navigation={navigation} />}
    </JobLoader>
  );
}
