import { LIMITS } from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePreferences, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { updatePreferences } from '../../store/account/accountActions';
import { profileFormSchema } from '../../store/account/profileFormSchema';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';

const PROFESSIONS = [
  'Photographer',
  'Videographer',
  'Second shooter',
  'Planner',
  'Coordinator',
  'DJ',
  'MC',
  'Celebrant',
];

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const session = useSession();
  const { displayName, profession } = usePreferences();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, profession },
  });
  const typedProfession = useWatch({ control, name: 'profession' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const save = handleSubmit((values) => {
    void updatePreferences(session, values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Your profile" subtitle="Shown to your crew" exit="close" />
      <ScreenScroll>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={LIMITS.nameCharacters}
        />
        <FormTextField
          control={control}
          name="profession"
          label="What you do"
          maxLength={LIMITS.nameCharacters}
        />
        <Row wraps style={styles.suggestions}>
          {PROFESSIONS.map((suggestion) => (
            <Touchable
              key={suggestion}
              onPress={() => setValue('profession', suggestion, { shouldDirty: true })}
            >
              {suggestion === typedProfession ? (
                <Chip label={suggestion} icon={Check} tone="primary" />
              ) : (
                <Chip label={suggestion} />
              )}
            </Touchable>
          ))}
        </Row>
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Save" onPress={() => void save()} />
      </ScreenFooter>
    </Screen>
  );
}

// Each chip's touch target already separates the rows.
const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
