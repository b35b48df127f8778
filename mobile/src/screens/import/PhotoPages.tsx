import { LIMITS } from '@cuelight/domain';
import { radii } from '@cuelight/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { PickedFile } from '../../services/FileService';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { createStyles } from '../../ui/theme';

interface PhotoPagesProps {
  pages: PickedFile[];
  onChange(pages: PickedFile[]): void;
  onTakePhoto(): void;
  onPickImages(): void;
}

/** The photos of one upload, in reading order. */
export function PhotoPages({
  pages,
  onChange,
  onTakePhoto,
  onPickImages,
}: PhotoPagesProps): ReactElement {
  const styles = useStyles();

  function movePageUp(page: PickedFile, index: number): void {
    const otherPages = pages.filter((other) => other !== page);
    onChange([...otherPages.slice(0, index - 1), page, ...otherPages.slice(index - 1)]);
  }

  return (
    <Section title="Pages" detail="One upload for all">
      <ListGroup>
        {pages.map((page, index) => (
          <ListRow
            key={page.uri}
            title={`Page ${index + 1}`}
            leading={
              <Image
                aria-hidden
                source={{ uri: page.uri }}
                resizeMethod="resize"
                style={styles.thumbnail}
              />
            }
            trailing={
              <Row gap="xs">
                {index > 0 && (
                  <IconButton
                    icon={ArrowUp}
                    label={`Move page ${index + 1} up`}
                    variant="plain"
                    color="textSecondary"
                    onPress={() => movePageUp(page, index)}
                  />
                )}
                <IconButton
                  icon={Trash}
                  label={`Remove page ${index + 1}`}
                  variant="plain"
                  color="error"
                  onPress={() => onChange(pages.filter((other) => other !== page))}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
      {pages.length < LIMITS.imagesPerUpload && (
        <Row wraps>
          <Button
            label="Take another"
            icon={Camera}
            variant="soft"
            isCompact
            onPress={onTakePhoto}
            style={styles.button}
          />
          <Button
            label="Choose more"
            icon={Images}
            variant="soft"
            isCompact
            onPress={onPickImages}
            style={styles.button}
          />
        </Row>
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    width: 56,
    height: 72,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  button: { flexGrow: 1 },
}));
